export type SettingsParamList = {
  SchoolDetails: undefined;
};

export const settingsScreens = <></>;
