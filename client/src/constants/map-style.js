export const MAP_COLORS = {
  light: { land: '#e8edef', road: '#ffffff', water: '#bcdce8', park: '#d3e6d6', label: '#475569' },
  dark: { land: '#191c26', road: '#2b3040', water: '#10303f', park: '#182a25', label: '#94a3b8' },
};

/** Returns the Google Maps style rules of a colour scheme: quiet ground, so that markers stand out. */
export function createMapStyle(scheme) {
  const { land, road, water, park, label } = MAP_COLORS[scheme];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'transit', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
