export const MAX_EVENTS = 5000;
export const MAX_NUMBER = 99;
export const MAX_TEAM_NAME = 30;
export const MAX_PLAYER_NAME = 60;
export const MAX_VENUE = 60;
export const MAX_RULE_SET_NAME = 30;
export const MAX_DURATION_MIN = 120;
export const MAX_ET_HALF_MIN = 20;
