/** The screens of the Settings tab. */
export type SettingsRoutes = {
  Settings: undefined;
  Documents: undefined;
  Copy: undefined;
  Alerts: undefined;
  Receipts: undefined;
  Help: undefined;
  Contact: undefined;
};
