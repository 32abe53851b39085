import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "health",
  "capabilities",
  "profile",
  "scans",
  "productReports",
  "entitlement",
  "plans",
  "storefront",
  "aiGuidance",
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
      getCapabilities: build.query<
        GetCapabilitiesApiResponse,
        GetCapabilitiesApiArg
      >({
        query: () => ({ url: `/capabilities` }),
        providesTags: ["capabilities"],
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
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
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
      exportUserData: build.query<
        ExportUserDataApiResponse,
        ExportUserDataApiArg
      >({
        query: () => ({ url: `/account/export` }),
        providesTags: [],
      }),
      deleteHistory: build.mutation<
        DeleteHistoryApiResponse,
        DeleteHistoryApiArg
      >({
        query: () => ({ url: `/account/history`, method: "DELETE" }),
        invalidatesTags: [
          "profile",
          "entitlement",
          "scans",
          "productReports",
          "plans",
        ],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/account`, method: "DELETE" }),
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
      listScanIds: build.query<ListScanIdsApiResponse, ListScanIdsApiArg>({
        query: () => ({ url: `/scans/ids` }),
        providesTags: ["scans"],
      }),
      getScanFindings: build.query<
        GetScanFindingsApiResponse,
        GetScanFindingsApiArg
      >({
        query: (queryArg) => ({
          url: `/scans/${encodeURIComponent(String(queryArg.scanId))}/findings`,
        }),
        providesTags: ["scans"],
      }),
      deleteScanFindings: build.mutation<
        DeleteScanFindingsApiResponse,
        DeleteScanFindingsApiArg
      >({
        query: (queryArg) => ({
          url: `/scans/${encodeURIComponent(String(queryArg.scanId))}/findings`,
          method: "DELETE",
        }),
        invalidatesTags: ["scans"],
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
      discardUpload: build.mutation<
        DiscardUploadApiResponse,
        DiscardUploadApiArg
      >({
        query: (queryArg) => ({
          url: `/scans/uploads/${encodeURIComponent(String(queryArg.idempotencyKey))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["scans", "entitlement"],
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
        query: (queryArg) => ({
          url: `/progress`,
          params: {
            range: queryArg.range,
          },
        }),
        providesTags: ["scans"],
      }),
      createProductReport: build.mutation<
        CreateProductReportApiResponse,
        CreateProductReportApiArg
      >({
        query: (queryArg) => ({
          url: `/product-reports`,
          method: "POST",
          body: queryArg.productReportForm,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["productReports", "entitlement"],
      }),
      listProductReports: build.query<
        ListProductReportsApiResponse,
        ListProductReportsApiArg
      >({
        query: (queryArg) => ({
          url: `/product-reports`,
          params: {
            search: queryArg.search,
            offset: queryArg.offset,
          },
        }),
        providesTags: ["productReports"],
      }),
      getProductReport: build.query<
        GetProductReportApiResponse,
        GetProductReportApiArg
      >({
        query: (queryArg) => ({
          url: `/product-reports/${encodeURIComponent(String(queryArg.reportId))}`,
        }),
        providesTags: ["productReports"],
      }),
      updateProductReport: build.mutation<
        UpdateProductReportApiResponse,
        UpdateProductReportApiArg
      >({
        query: (queryArg) => ({
          url: `/product-reports/${encodeURIComponent(String(queryArg.reportId))}`,
          method: "PATCH",
          body: queryArg.productReportUpdate,
        }),
        invalidatesTags: ["productReports"],
      }),
      deleteProductReport: build.mutation<
        DeleteProductReportApiResponse,
        DeleteProductReportApiArg
      >({
        query: (queryArg) => ({
          url: `/product-reports/${encodeURIComponent(String(queryArg.reportId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["productReports", "entitlement"],
      }),
      correctProductIngredients: build.mutation<
        CorrectProductIngredientsApiResponse,
        CorrectProductIngredientsApiArg
      >({
        query: (queryArg) => ({
          url: `/product-reports/${encodeURIComponent(String(queryArg.reportId))}/ingredients`,
          method: "PUT",
          body: queryArg.ingredientCorrection,
        }),
        invalidatesTags: ["productReports"],
      }),
      renameProductReport: build.mutation<
        RenameProductReportApiResponse,
        RenameProductReportApiArg
      >({
        query: (queryArg) => ({
          url: `/product-reports/${encodeURIComponent(String(queryArg.reportId))}/identity`,
          method: "PUT",
          body: queryArg.productIdentity,
        }),
        invalidatesTags: ["productReports"],
      }),
      refreshProductReport: build.mutation<
        RefreshProductReportApiResponse,
        RefreshProductReportApiArg
      >({
        query: (queryArg) => ({
          url: `/product-reports/${encodeURIComponent(String(queryArg.reportId))}/refresh`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["productReports", "entitlement"],
      }),
      resolveAvoidTerms: build.mutation<
        ResolveAvoidTermsApiResponse,
        ResolveAvoidTermsApiArg
      >({
        query: (queryArg) => ({
          url: `/avoid-terms/resolve`,
          method: "POST",
          body: queryArg.avoidTermList,
        }),
        invalidatesTags: [],
      }),
      listAvoidFilters: build.query<
        ListAvoidFiltersApiResponse,
        ListAvoidFiltersApiArg
      >({
        query: () => ({ url: `/avoid-terms/filters` }),
        providesTags: ["profile"],
      }),
      requestAiGuidance: build.mutation<
        RequestAiGuidanceApiResponse,
        RequestAiGuidanceApiArg
      >({
        query: (queryArg) => ({
          url: `/scans/${encodeURIComponent(String(queryArg.scanId))}/ai-guidance`,
          method: "POST",
        }),
        invalidatesTags: ["aiGuidance"],
      }),
      getAiGuidance: build.query<GetAiGuidanceApiResponse, GetAiGuidanceApiArg>(
        {
          query: (queryArg) => ({
            url: `/scans/${encodeURIComponent(String(queryArg.scanId))}/ai-guidance`,
          }),
          providesTags: ["aiGuidance", "profile"],
        },
      ),
      createPlan: build.mutation<CreatePlanApiResponse, CreatePlanApiArg>({
        query: (queryArg) => ({
          url: `/plans`,
          method: "POST",
          body: queryArg.planRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["plans", "entitlement"],
      }),
      listPlans: build.query<ListPlansApiResponse, ListPlansApiArg>({
        query: (queryArg) => ({
          url: `/plans`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ["plans"],
      }),
      getPlan: build.query<GetPlanApiResponse, GetPlanApiArg>({
        query: (queryArg) => ({
          url: `/plans/${encodeURIComponent(String(queryArg.planId))}`,
        }),
        providesTags: ["plans"],
      }),
      updatePlan: build.mutation<UpdatePlanApiResponse, UpdatePlanApiArg>({
        query: (queryArg) => ({
          url: `/plans/${encodeURIComponent(String(queryArg.planId))}`,
          method: "PATCH",
          body: queryArg.planUpdate,
        }),
        invalidatesTags: ["plans"],
      }),
      deletePlan: build.mutation<DeletePlanApiResponse, DeletePlanApiArg>({
        query: (queryArg) => ({
          url: `/plans/${encodeURIComponent(String(queryArg.planId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["plans", "entitlement"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetCapabilitiesApiResponse =
  /** status 200 Successful Response */ Capabilities;
export type GetCapabilitiesApiArg = void;
export type StartEmailSignInApiResponse = unknown;
export type StartEmailSignInApiArg = {
  emailSignInRequest: EmailSignInRequest;
};
export type VerifyEmailSignInApiResponse =
  /** status 200 Successful Response */ IssuedSession;
export type VerifyEmailSignInApiArg = {
  "Idempotency-Key"?: string | null;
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
export type ExportUserDataApiResponse =
  /** status 200 Successful Response */ UserDataExport;
export type ExportUserDataApiArg = void;
export type DeleteHistoryApiResponse = unknown;
export type DeleteHistoryApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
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
export type ListScanIdsApiResponse =
  /** status 200 Successful Response */ string[];
export type ListScanIdsApiArg = void;
export type GetScanFindingsApiResponse =
  /** status 200 Successful Response */ ScanFindings;
export type GetScanFindingsApiArg = {
  scanId: string;
};
export type DeleteScanFindingsApiResponse = unknown;
export type DeleteScanFindingsApiArg = {
  scanId: string;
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
export type DiscardUploadApiResponse = unknown;
export type DiscardUploadApiArg = {
  idempotencyKey: string;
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
export type GetProgressApiArg = {
  range?: ProgressRange;
};
export type CreateProductReportApiResponse =
  /** status 202 Successful Response */ ProductReport;
export type CreateProductReportApiArg = {
  "Idempotency-Key"?: string | null;
  productReportForm: ProductReportForm;
};
export type ListProductReportsApiResponse =
  /** status 200 Successful Response */ PageProductReportSummary;
export type ListProductReportsApiArg = {
  search?: string;
  offset?: number;
};
export type GetProductReportApiResponse =
  /** status 200 Successful Response */ ProductReport;
export type GetProductReportApiArg = {
  reportId: string;
};
export type UpdateProductReportApiResponse =
  /** status 200 Successful Response */ ProductReport;
export type UpdateProductReportApiArg = {
  reportId: string;
  productReportUpdate: ProductReportUpdate;
};
export type DeleteProductReportApiResponse = unknown;
export type DeleteProductReportApiArg = {
  reportId: string;
};
export type CorrectProductIngredientsApiResponse =
  /** status 200 Successful Response */ ProductReport;
export type CorrectProductIngredientsApiArg = {
  reportId: string;
  ingredientCorrection: IngredientCorrection;
};
export type RenameProductReportApiResponse =
  /** status 202 Successful Response */ ProductReport;
export type RenameProductReportApiArg = {
  reportId: string;
  productIdentity: ProductIdentity;
};
export type RefreshProductReportApiResponse =
  /** status 202 Successful Response */ ProductReport;
export type RefreshProductReportApiArg = {
  reportId: string;
  "Idempotency-Key"?: string | null;
};
export type ResolveAvoidTermsApiResponse =
  /** status 200 Successful Response */ AvoidTermResolution[];
export type ResolveAvoidTermsApiArg = {
  avoidTermList: AvoidTermList;
};
export type ListAvoidFiltersApiResponse =
  /** status 200 Successful Response */ AvoidFilter[];
export type ListAvoidFiltersApiArg = void;
export type RequestAiGuidanceApiResponse =
  /** status 202 Successful Response */ AiGuidance;
export type RequestAiGuidanceApiArg = {
  scanId: string;
};
export type GetAiGuidanceApiResponse =
  /** status 200 Successful Response */ AiGuidance;
export type GetAiGuidanceApiArg = {
  scanId: string;
};
export type CreatePlanApiResponse = /** status 202 Successful Response */ Plan;
export type CreatePlanApiArg = {
  "Idempotency-Key"?: string | null;
  planRequest: PlanRequest;
};
export type ListPlansApiResponse =
  /** status 200 Successful Response */ PagePlanSummary;
export type ListPlansApiArg = {
  offset?: number;
};
export type GetPlanApiResponse = /** status 200 Successful Response */ Plan;
export type GetPlanApiArg = {
  planId: string;
};
export type UpdatePlanApiResponse = /** status 200 Successful Response */ Plan;
export type UpdatePlanApiArg = {
  planId: string;
  planUpdate: PlanUpdate;
};
export type DeletePlanApiResponse = unknown;
export type DeletePlanApiArg = {
  planId: string;
};
export type Health = {
  status: string;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type Capabilities = {
  nameLookup: boolean;
  aiGuidance: boolean;
  deepResearch: boolean;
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
  birthYear?: number | null;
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
  birthYear?: number | null;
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
  hasSensitiveSkin: boolean;
  hasDrySkin: boolean;
  consentAiGuidance: boolean;
  consentDeepResearch: boolean;
  voicePrompts: boolean;
  isOnboarded: boolean;
  historyDeletedAt: string | null;
  createdAt: string;
};
export type ProfileLists = {
  goals?: Goal[] | null;
  avoidIngredients?: string[] | null;
};
export type ProfileUpdate = {
  goals?: Goal[] | null;
  avoidIngredients?: string[] | null;
  baseLists?: ProfileLists | null;
  budgetMonthly?: number | string | null;
  currency?: Currency | null;
  hasSensitiveSkin?: boolean | null;
  hasDrySkin?: boolean | null;
  consentAiGuidance?: boolean | null;
  consentDeepResearch?: boolean | null;
  voicePrompts?: boolean | null;
  isOnboarded?: boolean | null;
};
export type ExportedIdentity = {
  provider: Provider;
  subject: string;
};
export type ExportedSession = {
  id: string;
  createdAt: string;
  expiresAt: string;
};
export type AccountExport = {
  profile: UserProfile;
  platformIdentities: ExportedIdentity[];
  sessions: ExportedSession[];
};
export type Store = "app_store" | "play_store";
export type Tier = "free" | "pro" | "max";
export type BillingPeriod = "monthly" | "annual";
export type SubscriptionExport = {
  store: Store;
  tier: Tier;
  period: BillingPeriod;
  purchasedAt: string;
  activeUntil: string;
  willRenew: boolean;
};
export type Resource =
  "scan" | "product_scan" | "plan" | "shelf_item" | "deep_research";
export type UsageExport = {
  resource: Resource;
  tier: Tier;
  scanDay: string | null;
  createdAt: string;
};
export type BillingExport = {
  subscriptions: SubscriptionExport[];
  usage: UsageExport[];
};
export type JobStatus = "queued" | "analysing" | "ready" | "failed";
export type Zone = "forehead" | "nose" | "left_cheek" | "right_cheek" | "chin";
export type PoreType = "oil_prone" | "firmness_related" | "mixed";
export type PoreShape = "round" | "teardrop" | "elongated";
export type MetricValues = {
  poreSize: number | null;
  oil: number | null;
  redness: number | null;
  darkSpots: number | null;
  breakouts: number | null;
  blackheads: number | null;
};
export type HiddenReason = "hair" | "beard" | "glare" | "covered";
export type NoShapeReason =
  | "fine_pores"
  | "too_few_pores"
  | "low_resolution"
  | "motion_blur"
  | "side_light"
  | "inconclusive";
export type ShapeEvidence = {
  elongation: number;
  taper: number;
  standardError: number;
};
export type GridCell = {
  x: number;
  y: number;
  poreSize: number | null;
  oil: number | null;
  redness: number | null;
  darkSpots: number | null;
  breakouts: number | null;
  blackheads: number | null;
};
export type ZoneResult = {
  poreSize: number | null;
  oil: number | null;
  redness: number | null;
  darkSpots: number | null;
  breakouts: number | null;
  blackheads: number | null;
  zone: Zone;
  poreType: PoreType | null;
  poreShape: PoreShape | null;
  uncertainty: MetricValues | null;
  hiddenReason: HiddenReason | null;
  noShapeReason: NoShapeReason | null;
  poresPerCm2: number | null;
  shapeConfidence: number | null;
  shapeEvidence: ShapeEvidence | null;
  isShapeClear: boolean;
  grid: GridCell[];
  guidance: string;
  productTypes: string[];
  caution: string | null;
};
export type Concern =
  | "oil_prone_pores"
  | "firmness_related_pores"
  | "oil"
  | "redness"
  | "dark_spots"
  | "breakouts"
  | "blackheads";
export type Band = "minimal" | "mild" | "moderate" | "marked";
export type Weekday = "mon" | "tue" | "wed" | "thu" | "fri" | "sat" | "sun";
export type CareStep = {
  concern: Concern;
  band: Band;
  zones: Zone[];
  hasStretchedPores: boolean;
  productType: string;
  shortName: string;
  instruction: string;
  slots: ("am" | "pm")[];
  weekdays: Weekday[];
  introWeekdays: Weekday[];
  introWeekCount: number;
  caution: string | null;
};
export type ExclusionReason =
  "avoid_list" | "sensitive_skin" | "dry_skin" | "redness";
export type ExcludedTreatment = {
  shortName: string;
  reason: ExclusionReason;
};
export type CarePlan = {
  steps: CareStep[];
  basics: string[];
  exclusions: ExcludedTreatment[];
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
  isFlashUsed: boolean;
  analyzerVersion: string | null;
  zones: ZoneResult[];
  carePlan: CarePlan;
};
export type AiTip = {
  zone: Zone;
  text: string;
};
export type AiGuidance = {
  scanId: string;
  status: JobStatus;
  errorCode: string | null;
  tips: AiTip[];
  caution: string | null;
  createdAt: string;
};
export type ProductInput = "photo" | "name" | "text";
export type SafetyStatus =
  "found" | "possibly_related" | "none_found" | "could_not_check";
export type ProductVerdict =
  "conflicts" | "no_conflicts" | "incomplete" | "safety_notice";
export type SkinTrait = "sensitive" | "dry";
export type IngredientSource = "label" | "user" | "web";
export type SafetyNotice = {
  title: string;
  issuer: string;
  date: string | null;
  url: string;
  /** It names a similar product of the brand, such as another SPF. */
  isPossiblyRelated: boolean;
};
export type ProductSource = {
  title: string;
  url: string;
};
export type ProductCandidate = {
  name: string;
  brand: string | null;
  /** Send it as `name` to check this product. */
  fullName: string;
};
export type Role =
  | "abrasive"
  | "absorbent"
  | "anti_blemish"
  | "antioxidant"
  | "botanical"
  | "brightening"
  | "chelating"
  | "cleansing"
  | "colorant"
  | "conditioning"
  | "deodorant"
  | "emollient"
  | "emulsifier"
  | "exfoliant"
  | "film_former"
  | "firming"
  | "fragrance"
  | "humectant"
  | "oral_care"
  | "ph_adjuster"
  | "preservative"
  | "propellant"
  | "solvent"
  | "soothing"
  | "texture"
  | "uv_filter";
export type IngredientDetail = {
  name: string;
  roles: Role[];
  percentage: number | null;
  isActive: boolean;
  mayContain: boolean;
  isUncertain: boolean;
  /** A common irritant or contact allergen. */
  isIrritant: boolean;
};
export type IncompleteCause =
  | "mentioned_terms"
  | "related_ingredients"
  | "unknown_language"
  | "highlights"
  | "actives_only"
  | "cut_off"
  | "partial_label"
  | "uncertain_names"
  | "unread_text"
  | "unchecked_terms";
export type RelatedIngredient = {
  ingredient: string;
  avoidTerm: string;
};
export type IngredientMatch = {
  ingredient: string;
  reason: string;
  /** The first of `zones`. */
  zone: Zone | null;
  /** Most affected first. Empty before a scan. */
  zones: Zone[];
  /** Set if no zone is concerned. A `dry` match is hydration. */
  trait: SkinTrait | null;
};
export type ConflictKind = "avoid_list" | "prohibited" | "skin_profile";
export type IngredientConflict = {
  ingredient: string;
  reason: string;
  /** The first of `zones`. */
  zone: Zone | null;
  /** Most affected first. Empty before a scan. */
  zones: Zone[];
  /** Set if no zone is concerned. A `dry` match is hydration. */
  trait: SkinTrait | null;
  kind: ConflictKind;
  avoidTerm: string | null;
  /** The regulation that prohibits it. */
  url: string | null;
};
export type ProductReport = {
  id: string;
  status: JobStatus;
  /** On a ready report: why its last refresh failed. */
  errorCode: string | null;
  input: ProductInput;
  query: string;
  productName: string | null;
  brand: string | null;
  safetyStatus: SafetyStatus;
  checkedAt: string | null;
  createdAt: string;
  verdict: ProductVerdict;
  /** Distinct ingredients. */
  conflictCount: number;
  matchCount: number;
  /** The avoid list that `verdict` is for. */
  appliedAvoidTerms: string[];
  appliedTraits: SkinTrait[];
  ingredientSource: IngredientSource | null;
  isPartial: boolean;
  safetyNotices: SafetyNotice[];
  sources: ProductSource[];
  candidates: ProductCandidate[];
  remainingCorrections: number;
  remainingRenames: number;
  isSaved: boolean;
  ingredients: string[];
  ingredientDetails: IngredientDetail[];
  /** The list as editable text. */
  ingredientsText: string;
  /** Input that may name further ingredients. */
  unreadTexts: string[];
  /** The rest of the input, without headings and claims. */
  otherText: string;
  /** Most important first. */
  incompleteCauses: IncompleteCause[];
  /** Avoid terms found only outside the list. */
  mentionedTerms: string[];
  /** Ingredients that are close to an avoid term, or may be made from it. */
  relatedIngredients: RelatedIngredient[];
  /** Avoid terms that are not understood. */
  uncheckedTerms: string[];
  matches: IngredientMatch[];
  conflicts: IngredientConflict[];
  cautions: string[];
  /** False if it is matched against the goals alone. */
  hasSkinProfile: boolean;
};
export type PlanKind = "pore" | "full";
export type PlanSlots = "am" | "pm" | "both";
export type ProductType =
  | "cleanser"
  | "mask"
  | "toner"
  | "exfoliant"
  | "serum"
  | "spot_treatment"
  | "retinoid"
  | "moisturizer"
  | "sunscreen";
export type PlanDepth = "standard" | "deep";
export type PlanProduct = {
  id: string;
  productType: ProductType;
  familyId: string | null;
  keywords: string[];
  name: string;
  estPrice: number;
  isEstimate: boolean;
  ingredients: string[];
  slots: PlanSlots;
};
export type StepIntro = {
  weekdays: Weekday[];
  weekCount: number;
};
export type PlanSource = {
  title: string;
  url: string;
};
export type Suggestion = {
  id: number;
  name: string;
  estPrice: number;
  isEstimate: boolean;
  ingredients: string[];
  irritants: string[];
  helpfulIngredients: string[];
  aggravatingIngredients: string[];
  sources: PlanSource[];
  safetyStatus: SafetyStatus | null;
};
export type PlanStep = {
  slot: "am" | "pm";
  order: number;
  productId: string;
  productType: ProductType;
  familyId: string | null;
  keywords: string[];
  zones: Zone[];
  weekdays: Weekday[];
  intro: StepIntro | null;
  instruction: string;
  reason: string;
  caution: string | null;
  suggestions: Suggestion[];
};
export type NoteKind =
  | "moisturizer"
  | "sunscreen"
  | "budget"
  | "skin_context"
  | "avoid_list"
  | "unchecked_terms"
  | "untreated";
export type PlanNote = {
  kind: NoteKind;
  message: string;
  requiredBudget: number | null;
};
export type UnmetType = {
  productType: ProductType;
  reason: string;
};
export type ExcludedProduct = {
  name: string;
  notices: SafetyNotice[];
};
export type Plan = {
  id: string;
  status: JobStatus;
  errorCode: string | null;
  kind: PlanKind;
  slots: PlanSlots;
  budget: number;
  currency: Currency;
  productTypes: ProductType[];
  avoid: string[];
  depth: PlanDepth;
  totalCost: number;
  overBudgetAmount: number;
  completedSearchCount: number;
  totalSearchCount: number;
  isSaved: boolean;
  createdAt: string;
  products: PlanProduct[];
  appliedAvoidTerms: string[];
  steps: PlanStep[];
  notes: PlanNote[];
  unmetTypes: UnmetType[];
  excludedProducts: ExcludedProduct[];
  hasSkinProfile: boolean;
};
export type UserDataExport = {
  exportedAt: string;
  account: AccountExport;
  billing: BillingExport;
  scans: Scan[];
  aiGuidance: AiGuidance[];
  productReports: ProductReport[];
  plans: Plan[];
};
export type EntitlementStatus = "active" | "cancelled_active" | "expired";
export type StoreProduct = {
  id: string;
  tier: Tier;
  period: BillingPeriod;
};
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
  period: BillingPeriod | "none";
  status: EntitlementStatus;
  activeUntil: string | null;
  isInGracePeriod: boolean;
  store: Store | null;
  pendingProduct: StoreProduct | null;
  allowances: Allowance[];
  limits: TierLimit[];
  usedTrials: Resource[];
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
export type Metric =
  "pore_size" | "oil" | "redness" | "dark_spots" | "breakouts" | "blackheads";
export type Mark = {
  metric: Metric;
  x: number;
  y: number;
  radius: number;
};
export type Region = {
  metric: Metric;
  outline: [number, number][];
};
export type ZoneFindings = {
  zone: Zone;
  outline: [number, number][];
  marks: Mark[];
  regions: Region[];
};
export type ScanFindings = {
  faceBox: [number, number, number, number];
  quarterTurnCount: number;
  zones: ZoneFindings[];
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
  isFlashUsed?: boolean;
};
export type ZoneSummary = {
  poreSize: number | null;
  oil: number | null;
  redness: number | null;
  darkSpots: number | null;
  breakouts: number | null;
  blackheads: number | null;
  zone: Zone;
  poreType: PoreType | null;
  poreShape: PoreShape | null;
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
  isFlashUsed: boolean;
  analyzerVersion: string | null;
  zones: ZoneSummary[];
};
export type PageScanSummary = {
  items: ScanSummary[];
  nextOffset: number | null;
};
export type MetricScores = {
  poreSize: number | null;
  oil: number | null;
  redness: number | null;
  darkSpots: number | null;
  breakouts: number | null;
  blackheads: number | null;
};
export type ZoneScores = {
  poreSize: number | null;
  oil: number | null;
  redness: number | null;
  darkSpots: number | null;
  breakouts: number | null;
  blackheads: number | null;
  zone: Zone;
  uncertainty: MetricScores | null;
};
export type ScanDay = {
  scanDay: string;
  scanId: string;
  analyzerVersion: string | null;
  hasLimitedDetail: boolean;
  isFlashUsed: boolean;
  zones: ZoneScores[];
};
export type Progress = {
  scanDays: ScanDay[];
  hasEarlierDays: boolean;
  rollingProfile: ZoneSummary[];
  profileDayCount: number;
};
export type ProgressRange = "quarter" | "year" | "all";
export type ProductReportForm = {
  photo?: Blob | null;
  name?: string | null;
  ingredientsText?: string | null;
  productName?: string | null;
  brand?: string | null;
};
export type ProductReportSummary = {
  id: string;
  status: JobStatus;
  /** On a ready report: why its last refresh failed. */
  errorCode: string | null;
  input: ProductInput;
  query: string;
  productName: string | null;
  brand: string | null;
  safetyStatus: SafetyStatus;
  checkedAt: string | null;
  createdAt: string;
  verdict: ProductVerdict;
  /** Distinct ingredients. */
  conflictCount: number;
  matchCount: number;
  /** The avoid list that `verdict` is for. */
  appliedAvoidTerms: string[];
  appliedTraits: SkinTrait[];
};
export type PageProductReportSummary = {
  items: ProductReportSummary[];
  nextOffset: number | null;
};
export type ProductReportUpdate = {
  isSaved: boolean;
};
export type IngredientCorrection = {
  ingredientsText: string;
  /** Uncertain names that the user checked against the pack. */
  confirmedNames?: string[];
  /** The user confirms that the list has every ingredient. */
  isComplete?: boolean;
};
export type ProductIdentity = {
  productName: string;
  brand?: string | null;
};
export type TermStatus = "known" | "misspelled" | "unknown" | "as_typed";
export type AvoidTermResolution = {
  term: string;
  status: TermStatus;
  /** What is understood. For `misspelled`, the term to offer. */
  meaning: string;
  /** A few of the ingredients that the term catches. */
  examples: string[];
  /** Whether it catches more than `examples`. */
  hasMore: boolean;
};
export type AvoidTermList = {
  terms: string[];
};
export type AvoidFilter = {
  /** The term on the avoid list. */
  term: string;
  /** `term`, or one of the terms that “pregnant” stands for. */
  label: string;
  /** The active families that are ruled out. */
  activeFamilyIds: string[];
  /** The lookup keys of the reference names it catches. */
  nameKeys: string[];
  /** A regular expression for other normalized names. */
  pattern: string;
};
export type PlanRequest = {
  kind: PlanKind;
  slots: PlanSlots;
  budget: number | string;
  productTypes?: ProductType[];
  avoid?: string[];
  depth?: PlanDepth;
};
export type PlanSummary = {
  id: string;
  status: JobStatus;
  errorCode: string | null;
  kind: PlanKind;
  slots: PlanSlots;
  budget: number;
  currency: Currency;
  productTypes: ProductType[];
  avoid: string[];
  depth: PlanDepth;
  totalCost: number;
  overBudgetAmount: number;
  completedSearchCount: number;
  totalSearchCount: number;
  isSaved: boolean;
  createdAt: string;
  products: PlanProduct[];
  appliedAvoidTerms: string[];
};
export type PagePlanSummary = {
  items: PlanSummary[];
  nextOffset: number | null;
};
export type SuggestionChoice = {
  productId: string;
  suggestionId: number;
};
export type PlanUpdate = {
  isSaved?: boolean | null;
  choice?: SuggestionChoice | null;
};
export const {
  useGetHealthQuery,
  useGetCapabilitiesQuery,
  useStartEmailSignInMutation,
  useVerifyEmailSignInMutation,
  useListPlatformClientsQuery,
  useVerifyPlatformSignInMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useDeleteSessionMutation,
  useExportUserDataQuery,
  useDeleteHistoryMutation,
  useDeleteAccountMutation,
  useGetEntitlementQuery,
  useGetStorefrontQuery,
  useRecordPurchaseMutation,
  useReceiveAppStoreNotificationMutation,
  useListScanIdsQuery,
  useGetScanFindingsQuery,
  useDeleteScanFindingsMutation,
  useCreateScanMutation,
  useListScansQuery,
  useDiscardUploadMutation,
  useGetScanQuery,
  useDeleteScanMutation,
  useGetProgressQuery,
  useCreateProductReportMutation,
  useListProductReportsQuery,
  useGetProductReportQuery,
  useUpdateProductReportMutation,
  useDeleteProductReportMutation,
  useCorrectProductIngredientsMutation,
  useRenameProductReportMutation,
  useRefreshProductReportMutation,
  useResolveAvoidTermsMutation,
  useListAvoidFiltersQuery,
  useRequestAiGuidanceMutation,
  useGetAiGuidanceQuery,
  useCreatePlanMutation,
  useListPlansQuery,
  useGetPlanQuery,
  useUpdatePlanMutation,
  useDeletePlanMutation,
} = injectedRtkApi;
