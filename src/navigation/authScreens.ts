/** The screens of a signed-out user. The first is the initial route. */
export const AUTH_SCREENS = {};

/** The screens of a signed-in user without a membership. The first is the initial route. */
export const ONBOARDING_SCREENS = {};
