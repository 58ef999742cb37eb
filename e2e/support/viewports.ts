export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 640 },
  tablet: { width: 1180, height: 800 },
  desktop: { width: 1440, height: 900 },
  tabletPortrait: { width: 800, height: 1180 },
};

export type ViewportName = keyof typeof VIEWPORTS;
