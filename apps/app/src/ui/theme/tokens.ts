export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
/** From this window width the tabs become a rail. */
export const WIDE_LAYOUT_WIDTH = 840;
/** Bottom padding that lets a list's last row scroll clear of the floating button. */
export const FAB_CLEARANCE = 96;
