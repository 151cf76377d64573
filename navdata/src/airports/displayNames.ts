const REMARK = /\s*[([][^)\]]*[)\]]?/g;
const AIRPORT_WORDS = /\s+(International\s+Airport|Intl\.?\s+Airport|Airport|International$)\b/gi;
const GENERIC_NAME = /^(the|new|old|city|municipal|regional|international)?$/i;

/** "John F. Kennedy International Airport" becomes "John F. Kennedy". */
export function shortenAirportName(fullName: string): string {
  const name = fullName.replace(AIRPORT_WORDS, '').replace(/\s+/g, ' ').trim();
  return GENERIC_NAME.test(name) ? fullName : name;
}

/** "Paris (Orly, Val-de-Marne)" becomes "Paris", and "London, Essex" becomes "London". */
export function shortenCityName(fullName: string | null): string | null {
  return fullName?.replace(REMARK, '').split(',')[0]?.trim() || null;
}
