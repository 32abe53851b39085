import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "health",
  "profile",
  "scans",
  "productReports",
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
export type GetProfileApiResponse =
  /** status 200 Successful Response */ UserProfile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse =
  /** status 200 Successful Response */ UserProfile;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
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
export type Capabilities = {
  nameLookup: boolean;
  aiGuidance: boolean;
  deepResearch: boolean;
};
export const {
  useGetHealthQuery,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useGetCapabilitiesQuery,
} = injectedRtkApi;
