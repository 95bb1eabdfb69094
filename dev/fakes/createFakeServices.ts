import type { NativeViews } from '../../src/services/nativeViews';
import {
  createHeadlessFakeServices,
  type HeadlessFakeServiceOptions,
  type HeadlessFakeServices,
} from './createHeadlessFakeServices';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeSiteMap } from './FakeSiteMap';

export interface FakeServices extends HeadlessFakeServices {
  nativeViews: NativeViews;
}

export function createFakeServices({
  nativeViews = { SiteMap: FakeSiteMap, DateTimePicker: FakeDateTimePicker },
  ...options
}: HeadlessFakeServiceOptions & { nativeViews?: NativeViews } = {}): FakeServices {
  return { ...createHeadlessFakeServices(options), nativeViews };
}
