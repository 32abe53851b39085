import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "health",
  "profile",
  "scans",
  "productReports",
  "entitlement",
  "storefront",
  "capabilities",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      startEmailSignIn: build.mutation<
        StartEmailSignInApiResponse,
        StartEmailSignInApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/email/start`,
          method: "POST",
          body: queryArg.emailSignInRequest,
        }),
        invalidatesTags: [],
      }),
      verifyEmailSignIn: build.mutation<
        VerifyEmailSignInApiResponse,
        VerifyEmailSignInApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/email/verify`,
          method: "POST",
          body: queryArg.emailVerification,
        }),
        invalidatesTags: [],
      }),
      listPlatformClients: build.query<
        ListPlatformClientsApiResponse,
        ListPlatformClientsApiArg
      >({
        query: () => ({ url: `/auth/platform/clients` }),
        providesTags: [],
      }),
      verifyPlatformSignIn: build.mutation<
        VerifyPlatformSignInApiResponse,
        VerifyPlatformSignInApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/platform`,
          method: "POST",
          body: queryArg.platformSignInRequest,
        }),
        invalidatesTags: [],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/profile` }),
        providesTags: ["profile"],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/profile`,
          method: "PATCH",
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ["profile", "scans", "productReports"],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: () => ({ url: `/auth/session`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      getEntitlement: build.query<
        GetEntitlementApiResponse,
        GetEntitlementApiArg
      >({
        query: (queryArg) => ({
          url: `/entitlement`,
          headers: {
            "Time-Zone": queryArg["Time-Zone"],
          },
        }),
        providesTags: ["entitlement"],
      }),
      getStorefront: build.query<GetStorefrontApiResponse, GetStorefrontApiArg>(
        {
          query: () => ({ url: `/storefront` }),
          providesTags: ["storefront"],
        },
      ),
      recordPurchase: build.mutation<
        RecordPurchaseApiResponse,
        RecordPurchaseApiArg
      >({
        query: (queryArg) => ({
          url: `/purchases`,
          method: "POST",
          body: queryArg.purchaseRequest,
          headers: {
            "Time-Zone": queryArg["Time-Zone"],
          },
        }),
        invalidatesTags: ["entitlement"],
      }),
      receiveAppStoreNotification: build.mutation<
        ReceiveAppStoreNotificationApiResponse,
        ReceiveAppStoreNotificationApiArg
      >({
        query: (queryArg) => ({
          url: `/app-store/notifications`,
          method: "POST",
          body: queryArg.appStoreNotificationRequest,
        }),
        invalidatesTags: [],
      }),
      createScan: build.mutation<CreateScanApiResponse, CreateScanApiArg>({
        query: (queryArg) => ({
          url: `/scans`,
          method: "POST",
          body: queryArg.scanUpload,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["scans", "entitlement"],
      }),
      listScans: build.query<ListScansApiResponse, ListScansApiArg>({
        query: (queryArg) => ({
          url: `/scans`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ["scans"],
      }),
      getScan: build.query<GetScanApiResponse, GetScanApiArg>({
        query: (queryArg) => ({
          url: `/scans/${encodeURIComponent(String(queryArg.scanId))}`,
        }),
        providesTags: ["scans"],
      }),
      deleteScan: build.mutation<DeleteScanApiResponse, DeleteScanApiArg>({
        query: (queryArg) => ({
          url: `/scans/${encodeURIComponent(String(queryArg.scanId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["scans"],
      }),
      getProgress: build.query<GetProgressApiResponse, GetProgressApiArg>({
        query: () => ({ url: `/progress` }),
        providesTags: ["scans"],
      }),
      getCapabilities: build.query<
        GetCapabilitiesApiResponse,
        GetCapabilitiesApiArg
      >({
        query: () => ({ url: `/capabilities` }),
        providesTags: ["capabilities"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type StartEmailSignInApiResponse = unknown;
export type StartEmailSignInApiArg = {
  emailSignInRequest: EmailSignInRequest;
};
export type VerifyEmailSignInApiResponse =
  /** status 200 Successful Response */ IssuedSession;
export type VerifyEmailSignInApiArg = {
  emailVerification: EmailVerification;
};
export type ListPlatformClientsApiResponse =
  /** status 200 Successful Response */ PlatformClient[];
export type ListPlatformClientsApiArg = void;
export type VerifyPlatformSignInApiResponse =
  /** status 200 Successful Response */ IssuedSession;
export type VerifyPlatformSignInApiArg = {
  platformSignInRequest: PlatformSignInRequest;
};
export type GetProfileApiResponse =
  /** status 200 Successful Response */ UserProfile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse =
  /** status 200 Successful Response */ UserProfile;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetEntitlementApiResponse =
  /** status 200 Successful Response */ EntitlementDetails;
export type GetEntitlementApiArg = {
  "Time-Zone"?: string;
};
export type GetStorefrontApiResponse =
  /** status 200 Successful Response */ Storefront;
export type GetStorefrontApiArg = void;
export type RecordPurchaseApiResponse =
  /** status 200 Successful Response */ EntitlementDetails;
export type RecordPurchaseApiArg = {
  "Time-Zone"?: string;
  purchaseRequest: PurchaseRequest;
};
export type ReceiveAppStoreNotificationApiResponse = unknown;
export type ReceiveAppStoreNotificationApiArg = {
  appStoreNotificationRequest: AppStoreNotificationRequest;
};
export type CreateScanApiResponse = /** status 202 Successful Response */ Scan;
export type CreateScanApiArg = {
  "Idempotency-Key"?: string | null;
  scanUpload: ScanUpload;
};
export type ListScansApiResponse =
  /** status 200 Successful Response */ PageScanSummary;
export type ListScansApiArg = {
  offset?: number;
};
export type GetScanApiResponse = /** status 200 Successful Response */ Scan;
export type GetScanApiArg = {
  scanId: string;
};
export type DeleteScanApiResponse = unknown;
export type DeleteScanApiArg = {
  scanId: string;
};
export type GetProgressApiResponse =
  /** status 200 Successful Response */ Progress;
export type GetProgressApiArg = void;
export type GetCapabilitiesApiResponse =
  /** status 200 Successful Response */ Capabilities;
export type GetCapabilitiesApiArg = void;
export type Health = {
  status: string;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type EmailSignInRequest = {
  email: string;
};
export type IssuedSession = {
  token: string;
  userId: string;
  isOnboarded: boolean;
};
export type EmailVerification = {
  birthYear: number;
  hasTurned18?: boolean;
  email: string;
  code: string;
};
export type Provider = "apple" | "google";
export type OperatingSystem = "ios" | "android";
export type PlatformClient = {
  provider: Provider;
  operatingSystem: OperatingSystem;
  clientId: string;
  redirectUri: string;
};
export type PlatformSignInRequest = {
  birthYear: number;
  hasTurned18?: boolean;
  provider: Provider;
  idToken: string;
  nonce: string;
  authorizationCode?: string;
};
export type Goal =
  "pores" | "oil" | "redness" | "spots" | "breakouts" | "blackheads";
export type Currency = "USD" | "EUR" | "GBP" | "CAD" | "AUD" | "INR" | "JPY";
export type UserProfile = {
  id: string;
  authUid: string;
  email: string | null;
  birthYear: number;
  goals: Goal[];
  budgetMonthly: number;
  currency: Currency;
  avoidIngredients: string[];
  consentAiGuidance: boolean;
  consentDeepResearch: boolean;
  voicePrompts: boolean;
  isOnboarded: boolean;
  createdAt: string;
};
export type ProfileUpdate = {
  goals?: Goal[] | null;
  budgetMonthly?: number | string | null;
  currency?: Currency | null;
  avoidIngredients?: string[] | null;
  consentAiGuidance?: boolean | null;
  consentDeepResearch?: boolean | null;
  voicePrompts?: boolean | null;
  isOnboarded?: boolean | null;
};
export type Tier = "free" | "pro" | "max";
export type BillingPeriod = "monthly" | "annual" | "none";
export type EntitlementStatus = "active" | "cancelled_active" | "expired";
export type Store = "app_store" | "play_store";
export type StoreProduct = {
  id: string;
  tier: Tier;
  period: BillingPeriod;
};
export type Resource =
  "scan" | "product_scan" | "plan" | "shelf_item" | "deep_research";
export type QuotaWindow = "day" | "month" | "lifetime";
export type Allowance = {
  resource: Resource;
  limit: number | null;
  window: QuotaWindow | null;
  upgradeTier: Tier | null;
  remaining: number | null;
  resetsAt: string | null;
};
export type TierLimit = {
  resource: Resource;
  limit: number | null;
  window: QuotaWindow | null;
  upgradeTier: Tier | null;
  tier: Tier;
};
export type EntitlementDetails = {
  tier: Tier;
  period: BillingPeriod;
  status: EntitlementStatus;
  activeUntil: string | null;
  isInGracePeriod: boolean;
  store: Store | null;
  pendingProduct: StoreProduct | null;
  allowances: Allowance[];
  limits: TierLimit[];
};
export type Storefront = {
  stores: Store[];
  products: StoreProduct[];
  termsUrl: string | null;
  privacyPolicyUrl: string | null;
};
export type PurchaseRequest = {
  store: Store;
  receipt: string;
  renewalInfo?: string | null;
};
export type AppStoreNotificationRequest = {
  signedPayload: string;
};
export type JobStatus = "queued" | "analysing" | "ready" | "failed";
export type Zone = "forehead" | "nose" | "left_cheek" | "right_cheek" | "chin";
export type PoreType = "oil_prone" | "firmness_related" | "mixed";
export type PoreShape = "round" | "teardrop" | "elongated";
export type HiddenReason = "hair" | "beard" | "glare" | "covered";
export type NoShapeReason =
  | "too_few_pores"
  | "low_resolution"
  | "motion_blur"
  | "side_light"
  | "inconclusive";
export type GridCell = {
  x: number;
  y: number;
  poreSize: number;
};
export type ZoneResult = {
  zone: Zone;
  poreType: PoreType | null;
  poreSize: number | null;
  poreShape: PoreShape | null;
  oil: number | null;
  redness: number | null;
  darkSpots: number | null;
  breakouts: number | null;
  blackheads: number | null;
  hiddenReason: HiddenReason | null;
  noShapeReason: NoShapeReason | null;
  poresPerCm2: number | null;
  shapeConfidence: number | null;
  grid: GridCell[];
  guidance: string;
  productTypes: string[];
  caution: string | null;
};
export type Scan = {
  id: string;
  status: JobStatus;
  errorCode: string | null;
  capturedAt: string;
  scanDay: string;
  photoPath: string | null;
  qualityScore: number | null;
  pixelsPerMm: number | null;
  hasLimitedDetail: boolean;
  analyzerVersion: string | null;
  zones: ZoneResult[];
};
export type QuotaExceededBody = {
  code: string;
  message: string;
  resource: Resource;
  limit: number | null;
  window: QuotaWindow | null;
  upgradeTier: Tier | null;
  remaining: number | null;
  resetsAt: string | null;
};
export type ScanUpload = {
  photo: Blob;
  capturedAt: string;
  timeZone: string;
  isMirrored?: boolean;
};
export type ZoneSummary = {
  zone: Zone;
  poreType: PoreType | null;
  poreSize: number | null;
};
export type ScanSummary = {
  id: string;
  status: JobStatus;
  errorCode: string | null;
  capturedAt: string;
  scanDay: string;
  photoPath: string | null;
  qualityScore: number | null;
  pixelsPerMm: number | null;
  hasLimitedDetail: boolean;
  analyzerVersion: string | null;
  zones: ZoneSummary[];
};
export type PageScanSummary = {
  items: ScanSummary[];
  nextOffset: number | null;
};
export type ZoneScores = {
  zone: Zone;
  poreSize: number | null;
  oil: number | null;
  redness: number | null;
  darkSpots: number | null;
  breakouts: number | null;
  blackheads: number | null;
};
export type ScanDay = {
  scanDay: string;
  scanId: string;
  analyzerVersion: string | null;
  hasLimitedDetail: boolean;
  zones: ZoneScores[];
};
export type ProfileZone = {
  zone: Zone;
  poreSize: number | null;
  oil: number | null;
  redness: number | null;
  darkSpots: number | null;
  breakouts: number | null;
  blackheads: number | null;
  poreShape: PoreShape | null;
  poreType: PoreType | null;
};
export type Scores = {
  poreSize: number;
  oil: number;
  redness: number;
  darkSpots: number;
  breakouts: number;
  blackheads: number;
};
export type Progress = {
  scanDays: ScanDay[];
  rollingProfile: ProfileZone[];
  rollingWindowDays: number;
  measurementNoise: Scores;
};
export type Capabilities = {
  nameLookup: boolean;
  aiGuidance: boolean;
  deepResearch: boolean;
};
export const {
  useGetHealthQuery,
  useStartEmailSignInMutation,
  useVerifyEmailSignInMutation,
  useListPlatformClientsQuery,
  useVerifyPlatformSignInMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useDeleteSessionMutation,
  useGetEntitlementQuery,
  useGetStorefrontQuery,
  useRecordPurchaseMutation,
  useReceiveAppStoreNotificationMutation,
  useCreateScanMutation,
  useListScansQuery,
  useGetScanQuery,
  useDeleteScanMutation,
  useGetProgressQuery,
  useGetCapabilitiesQuery,
} = injectedRtkApi;
