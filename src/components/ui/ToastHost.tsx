// eslint-disable-next-line import/no-restricted-paths -- until every caller imports it directly
export * from '../connected/ToastHost';
