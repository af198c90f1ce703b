import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { BusinessReceiptsScreen } from './BusinessReceiptsScreen';
import { InvitationScreen } from './InvitationScreen';
import { PayWithPointsScreen } from './PayWithPointsScreen';
import { PointsScreen } from './PointsScreen';
import { ReceiptScreen } from './ReceiptScreen';

export type PointsParamList = {
  Points: undefined;
  Invitation: { username: string };
  PayWithPoints: { businessId: string; businessName: string };
  Receipt: { redemptionId: string };
  BusinessReceipts: { businessId: string };
};

export const pointsScreens: ScreenRegistry<PointsParamList> = {
  Points: { component: PointsScreen, path: 'points' },
  Invitation: { component: InvitationScreen, path: 'invite/:username' },
  PayWithPoints: { component: PayWithPointsScreen },
  Receipt: { component: ReceiptScreen },
  BusinessReceipts: { component: BusinessReceiptsScreen },
};
