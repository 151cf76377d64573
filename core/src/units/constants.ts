export const MINUTES_PER_HOUR = 60;
export const METRES_PER_NM = 1852;
export const METRES_PER_STATUTE_MILE = 1609.344;
export const METRES_PER_FT = 0.3048;
export const KG_PER_LB = 0.45359237;
export const HPA_PER_INHG = 33.8639;
export const FT_PER_FLIGHT_LEVEL = 100;
export const KT_PER_METRE_PER_SECOND = 3600 / METRES_PER_NM;
