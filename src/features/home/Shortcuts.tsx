import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, IconTile, Skeleton, Text, type IconName } from '@/components/ui';
import { useAllowance } from '@/features/billing/useAllowance';
import { useQuotaGate } from '@/features/billing/useQuotaGate';
import { selectShelfItemCount } from '@/features/shelf/shelfSlice';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsOnline } from '@/state/device';

/** Fits the longest word of a title at a font scale of 1. */
const MIN_SHORTCUT_WIDTH = 72;

const TOOLS = [
  {
    name: 'productScan',
    resource: 'product_scan',
    icon: 'flask-outline',
    path: '/product-scan',
    tabPath: '/products',
  },
  {
    name: 'planner',
    resource: 'plan',
    icon: 'list-outline',
    path: '/planner',
    tabPath: '/routine',
  },
] as const;

interface ShortcutProps {
  icon: IconName;
  title: string;
  caption?: string;
  onPress: () => void;
}

function Shortcut({ icon, title, caption, onPress }: ShortcutProps) {
  return (
    <View className="flex-1" style={{ minWidth: MIN_SHORTCUT_WIDTH * useFontScale() }}>
      <Card onPress={onPress} hasPadding={false} className="grow gap-0.5 py-3 pl-3 pr-1.5">
        <IconTile icon={icon} size={36} />
        <Text variant="captionStrong" className="mt-2">
          {title}
        </Text>
        {caption === undefined ? (
          <Skeleton width="70%" height={18} />
        ) : (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </Card>
    </View>
  );
}

/** Starts the tool. Offline it opens the tool's tab, where saved results stay readable. */
function ToolShortcut({ name, resource, icon, path, tabPath }: (typeof TOOLS)[number]) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const allowance = useAllowance(resource);
  const runWithQuota = useQuotaGate(resource);

  function openTool() {
    if (isOnline) void runWithQuota(() => router.navigate(path));
    else router.navigate(tabPath);
  }

  return (
    <Shortcut
      icon={icon}
      title={t(`home.shortcuts.${name}`)}
      caption={isOnline ? allowance?.label : t('home.needsConnection')}
      onPress={openTool}
    />
  );
}

export function Shortcuts() {
  const { t } = useTranslation();
  const shelfItemCount = useSelector(selectShelfItemCount);
  return (
    <View className="flex-row flex-wrap gap-3">
      {TOOLS.map((tool) => (
        <ToolShortcut key={tool.name} {...tool} />
      ))}
      <Shortcut
        icon="albums-outline"
        title={t('home.shortcuts.shelf')}
        caption={t('home.shelfCount', { count: shelfItemCount })}
        onPress={() => router.navigate('/shelf')}
      />
    </View>
  );
}
