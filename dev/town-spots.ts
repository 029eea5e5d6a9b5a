/** The real places that the flask offers. The sketch map is at its fullest around them. */
export const TOWN_SPOTS = {
  Rådhuspladsen: { lat: 55.6767, lng: 12.5694 },
  Nordvest: { lat: 55.703, lng: 12.53 },
  Frederiksberg: { lat: 55.6775, lng: 12.5326 },
  Aarhus: { lat: 56.1567, lng: 10.2084 },
  Aalborg: { lat: 57.0442, lng: 9.9128 },
  Odense: { lat: 55.3972, lng: 10.3872 },
  Rønne: { lat: 55.1004, lng: 14.7012 },
};
