export const onboardingScreens = <></>;
