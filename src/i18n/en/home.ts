export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  settings: 'Settings',
  scan: 'Scan your skin',
  latestReport: 'Latest report',
  scoringUpdate: "Stipple's scoring has been updated, so this can differ from earlier reports.",
  empty: {
    title: 'No scans yet',
    message: 'One selfie maps your pores, oil and more across five zones.',
    action: 'Start your first scan',
  },
  firstReport: {
    title: 'Your first report is on its way',
    message: 'Your five zones will appear here.',
  },
  scanUsed: {
    title: 'No reports to show',
    message: "You've used today's free scan. You can scan again tomorrow.",
  },
  shortcuts: { productScan: 'Product Scan', planner: 'Planner', shelf: 'My Shelf' },
  needsConnection: 'Offline',
  shelfCount_zero: 'Empty',
  shelfCount_one: '1 product',
  shelfCount_other: '{{count}} products',
} as const;
