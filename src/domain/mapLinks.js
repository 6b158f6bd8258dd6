// Each iOS scheme is also listed under LSApplicationQueriesSchemes in Info.plist.
// The q parameter draws a pin. Without it, an app only centers its map.

const formatCoordinates = ({lat, lng}) => `${lat},${lng}`;

export const createGeoUrl = point =>
  `geo:${formatCoordinates(point)}?q=${formatCoordinates(point)}`;

/** iOS does not open geo: links, so each maps app is addressed by its own scheme. */
export const listIosMapLinks = point => {
  const coordinates = formatCoordinates(point);
  return [
    {appName: 'Apple Maps', url: `maps://?ll=${coordinates}&q=${coordinates}`},
    {appName: 'Google Maps', url: `comgooglemaps://?q=${coordinates}`},
    {appName: 'Waze', url: `waze://?ll=${coordinates}`},
    {appName: 'Organic Maps', url: `om://map?v=1&ll=${coordinates}`},
  ];
};
