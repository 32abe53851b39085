import type { ExpoConfig } from 'expo/config';

const FUNCTIONALITY_PURPOSE = 'NSPrivacyCollectedDataTypePurposeAppFunctionality';
const ANALYTICS_PURPOSE = 'NSPrivacyCollectedDataTypePurposeAnalytics';

/** What the server receives for an account. Skin scores and the skin context count as health. */
const ACCOUNT_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'Health',
  'PhotosorVideos',
  'PurchaseHistory',
  'SearchHistory',
  'OtherUserContent',
  'OtherDataTypes',
];

/** The usage metrics that ML Kit sends to Google. */
const ML_KIT_DATA_TYPES = [
  'DeviceID',
  'PerformanceData',
  'ProductInteraction',
  'OtherDiagnosticData',
];

/** Repeats the native libraries' reasons, because Apple can miss those of a static library. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

function declareDataType(name: string, isLinkedToUser: boolean, purposes: string[]) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: purposes,
  };
}

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    ...ACCOUNT_DATA_TYPES.map((name) => declareDataType(name, true, [FUNCTIONALITY_PURPOSE])),
    ...ML_KIT_DATA_TYPES.map((name) =>
      declareDataType(name, false, [FUNCTIONALITY_PURPOSE, ANALYTICS_PURPOSE]),
    ),
  ],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
