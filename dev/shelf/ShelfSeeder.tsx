import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type Svg from 'react-native-svg';
import { useSelector } from 'react-redux';

import { useGetProfileQuery } from '@/api/generated/api';
import { formatIsoDate } from '@/features/shelf/expiry';
import { inferProductType } from '@/features/shelf/inferProductType';
import { storePhoto } from '@/features/shelf/photos/photoFiles';
import { shelfActions } from '@/features/shelf/shelfSlice';
import { ITEM_DEFAULTS, type ShelfItem } from '@/features/shelf/types';
import { selectUserId } from '@/state/session';
import { useAppDispatch, type AppThunk } from '@/state/thunks';

import { PICTURE_SIZE, SamplePicture } from './SamplePicture';
import { SAMPLE_PRODUCTS, type SampleProduct } from './sampleProducts';

const SEEDED_EMAIL = 'max@example.com';
const OFFSCREEN_STYLE = { position: 'absolute', bottom: 0, left: -PICTURE_SIZE.width } as const;

const getMarkerKey = (userId: string) => `stipple-dev/shelf-seeded/${userId}`;

function createSampleItem(product: SampleProduct, photoPath: string): ShelfItem {
  const { name, daysSinceOpened, fields } = product;
  return {
    ...ITEM_DEFAULTS,
    ...fields,
    id: randomUUID(),
    name,
    photoPath,
    productType: inferProductType(name),
    openedAt:
      daysSinceOpened === null ? null : formatIsoDate(addDays(new Date(), -daysSinceOpened)),
  };
}

function seedShelf(userId: string, pictures: Map<SampleProduct, Svg>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const entries = await Promise.all(
      [...pictures].map(async ([product, picture]) => {
        const base64 = await new Promise<string>((resolve) => picture.toDataURL(resolve));
        const photo = { uri: `data:image/png;base64,${base64}`, ...PICTURE_SIZE };
        const photoPath = await dispatch(storePhoto(await services.resizeShelfPhoto(photo)));
        return { item: createSampleItem(product, photoPath), placement: product.placement };
      }),
    );
    for (const entry of entries) dispatch(shelfActions.itemSaved(entry));
    dispatch(shelfActions.slotSelected('am'));
    await AsyncStorage.setItem(getMarkerKey(userId), 'true');
  };
}

function SampleShelfLoader({ userId }: { userId: string }) {
  const dispatch = useAppDispatch();
  const picturesRef = useRef(new Map<SampleProduct, Svg>());
  const [isSeeding, setIsSeeding] = useState(false);

  useEffect(() => {
    void AsyncStorage.getItem(getMarkerKey(userId)).then((marker) => setIsSeeding(marker === null));
  }, [userId]);

  useEffect(() => {
    if (!isSeeding) return;
    void dispatch(seedShelf(userId, picturesRef.current)).finally(() => setIsSeeding(false));
  }, [dispatch, isSeeding, userId]);

  if (!isSeeding) return null;
  return (
    <View aria-hidden style={OFFSCREEN_STYLE}>
      {SAMPLE_PRODUCTS.map((product) => (
        <SamplePicture
          key={product.name}
          product={product}
          ref={(picture) => {
            if (picture) picturesRef.current.set(product, picture);
          }}
        />
      ))}
    </View>
  );
}

/** Fills the shelf of the Max test login, once per device. */
export function ShelfSeeder() {
  const userId = useSelector(selectUserId);
  const { data: profile } = useGetProfileQuery(undefined, { skip: userId === undefined });
  if (profile?.email !== SEEDED_EMAIL || profile.id !== userId) return null;
  return <SampleShelfLoader userId={userId} />;
}
