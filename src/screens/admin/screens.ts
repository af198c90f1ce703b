import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { AdminHomeScreen } from './AdminHomeScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { ReportQueueScreen } from './ReportQueueScreen';

export type AdminParamList = {
  AdminHome: undefined;
  ReportQueue: undefined;
  AuditLog: undefined;
};

export const adminScreens: ScreenRegistry<AdminParamList> = {
  AdminHome: { component: AdminHomeScreen, path: 'admin' },
  ReportQueue: { component: ReportQueueScreen },
  AuditLog: { component: AuditLogScreen },
};
