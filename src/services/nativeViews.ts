import type { ComponentType } from 'react';

import type { Coordinates } from './deviceServices';

/** A map with one pin. It fills its parent. */
export interface SiteMapProps {
  coordinates: Coordinates;
  /** When set, the user can move the pin. */
  onMovePin?: (coordinates: Coordinates) => void;
}

/** A picker that is open while it is mounted. It calls exactly one of its callbacks. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface NativeViews {
  SiteMap: ComponentType<SiteMapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
