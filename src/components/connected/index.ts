export * from './DeleteSheet';
export * from './ErrorState';
export * from './LinkRow';
export * from './OfflineBanner';
export * from './PagedList';
export * from './SaveButton';
