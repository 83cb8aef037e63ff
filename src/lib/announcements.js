/** The app checks the end too, since no event marks it and Home can come from the cache. */
export function isAnnouncementCurrent({ endsAt }, nowMs) {
  return Date.parse(endsAt) > nowMs;
}
