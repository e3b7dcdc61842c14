// Imported only through lazy-maps.ts, so that the map's code is a single separate download on the web.
export { EmbeddedMap } from './embedded-map';
export { PlacesMap } from './places-map';
