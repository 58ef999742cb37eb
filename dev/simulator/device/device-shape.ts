export type DeviceShape = { kind: 'phone' | 'tablet'; isRotated: boolean };

type Size = { width: number; height: number };

const SCREEN_SIZES: Record<DeviceShape['kind'], Size> = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 800 },
};

export function getScreenSize({ kind, isRotated }: DeviceShape): Size {
  const { width, height } = SCREEN_SIZES[kind];
  return isRotated ? { width: height, height: width } : { width, height };
}
