/** The providers' brand rules fix these colors, fonts and logos, so they are not theme tokens. */
import Ionicons from '@expo/vector-icons/Ionicons';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useTranslation } from 'react-i18next';
import { Platform, Text, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Provider } from '@/api/generated/api';
import { Touchable } from '@/components/ui';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useScheme } from '@/state/theme';

const BUTTON_HEIGHT = 48;
const CORNER_RADIUS = BUTTON_HEIGHT / 2;
const LOGO_SIZE = 22;

const BRAND_COLORS = {
  apple: {
    light: { fill: '#000000', stroke: '#000000', text: '#FFFFFF' },
    dark: { fill: '#FFFFFF', stroke: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', stroke: '#747775', text: '#1F1F1F' },
    dark: { fill: '#131314', stroke: '#8E918F', text: '#E3E3E3' },
  },
};

const LABEL_STYLE: TextStyle = { fontFamily: 'Roboto_500Medium', fontSize: 17, flexShrink: 1 };

const GOOGLE_LOGO_PATHS = {
  '#EA4335':
    'M24 9.5c3.54 0 6.71 1.22 9.21 3.6l6.85-6.85C35.9 2.38 30.47 0 24 0 14.62 0 6.51 5.38 2.56 13.22l7.98 6.19C12.43 13.72 17.74 9.5 24 9.5z',
  '#4285F4':
    'M46.98 24.55c0-1.57-.15-3.09-.38-4.55H24v9.02h12.94c-.58 2.96-2.26 5.48-4.78 7.18l7.73 6c4.51-4.18 7.09-10.36 7.09-17.65z',
  '#FBBC05':
    'M10.53 28.59c-.48-1.45-.76-2.99-.76-4.59s.27-3.14.76-4.59l-7.98-6.19C.92 16.46 0 20.12 0 24c0 3.88.92 7.54 2.56 10.78l7.97-6.19z',
  '#34A853':
    'M24 48c6.48 0 11.93-2.13 15.89-5.81l-7.73-6c-2.15 1.45-4.92 2.3-8.16 2.3-6.26 0-11.57-4.22-13.47-9.91l-7.98 6.19C6.51 42.62 14.62 48 24 48z',
};

function GoogleLogo() {
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 48 48">
      {Object.entries(GOOGLE_LOGO_PATHS).map(([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}

export function ProviderButton({ provider, onPress }: { provider: Provider; onPress: () => void }) {
  const { t } = useTranslation();
  const scheme = useScheme();

  if (provider === 'apple' && Platform.OS === 'ios') {
    const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
    return (
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={scheme === 'dark' ? WHITE : BLACK}
        cornerRadius={CORNER_RADIUS}
        style={{ height: BUTTON_HEIGHT }}
        onPress={onPress}
      />
    );
  }

  const { fill, stroke, text } = BRAND_COLORS[provider][scheme];
  const label = t(`account.signIn.providers.${provider}`);
  return (
    <Touchable
      aria-label={label}
      className="flex-row items-center justify-center gap-3 rounded-full border px-4"
      style={{ minHeight: BUTTON_HEIGHT, backgroundColor: fill, borderColor: stroke }}
      onPress={() => onPress()}
    >
      {provider === 'google' ? (
        <GoogleLogo />
      ) : (
        <Ionicons name="logo-apple" size={LOGO_SIZE} color={text} />
      )}
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[LABEL_STYLE, { color: text }]}>
        {label}
      </Text>
    </Touchable>
  );
}
