import { createRegion } from '@/lib/region/region';

export const US_REGION = createRegion({ locale: 'en-US', currency: 'USD', weekStart: 7 });
export const IRELAND_REGION = createRegion({ locale: 'en-IE', currency: 'EUR', weekStart: 1 });
export const GERMANY_REGION = createRegion({ locale: 'de-DE', currency: 'EUR', weekStart: 1 });
