export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { badge: 6, field: 10, card: 16, sheet: 24, full: 999 };

export const sizes = { button: 52, field: 48, touchTarget: 44, chip: 36, header: 56, tabBar: 60, tabBarMargin: 15 };
