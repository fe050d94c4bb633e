import type { ComponentProps, ReactNode } from 'react';
import type { Flag } from '@niyam/core/discipline/flags';

import { formatFlagExplanation } from '@niyam/core/discipline/flagText';

import { Banner } from '../Banner';
import { FLAG_STYLES } from './flagStyles';

interface FlagBannerProps extends Pick<ComponentProps<typeof Banner>, 'action'> {
  flag: Flag;
}

export function FlagBanner({ flag, action }: FlagBannerProps): ReactNode {
  return <Banner message={formatFlagExplanation(flag)} action={action} {...FLAG_STYLES[flag.type]} />;
}
