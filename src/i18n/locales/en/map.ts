export const map = {
  title: 'Location',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  scale: 'Map scale: {{distance}}',
  attribution: '© OpenStreetMap, GeoNames',
  userPosition: 'Your location',
  openMap: 'Open the map',
  cluster_one: '{{count}} provider, zoom in',
  cluster_other: '{{count}} providers, zoom in',
  providersHere_one: '{{count}} provider at this location',
  providersHere_other: '{{count}} providers at this location',
  approximate: 'The pin is approximate. Go by the address.',
  editor: {
    pin: 'Pin of your practice',
    emptyTitle: 'Place the pin',
    emptyMessage:
      'Patients get directions to it. Use your location, paste coordinates, or tap the map.',
    townTitle: 'This is only a starting point',
    townMessage:
      'The pin marks the centre of the area, not your door. Use your location while at the practice, or paste its coordinates.',
    mapTitle: 'This pin is approximate',
    mapMessage:
      'The map shows no streets. For an exact pin, use your location while at the practice, or paste its coordinates.',
    streetTitle: 'The pin is on your street',
    streetMessage: 'Drag it to your entrance.',
    exactTitle: 'Exact pin',
    undo: 'Undo',
    useLocation: 'Use my current location',
    location: {
      denied:
        'Vizita isn’t allowed to use your location. Allow it in Settings, or paste coordinates.',
      timeout:
        'Your location wasn’t found. Try again near a window, or paste coordinates.',
      imprecise:
        'Your location is too rough for a pin. Allow precise location in Settings, or try again outdoors.',
    },
    outsideKosovo: 'That position is outside Kosovo.',
    pasteLabel: 'Coordinates or maps link',
    pasteHint:
      'In your maps app, press and hold your entrance, then copy the coordinates.',
    pastePlaceholder: 'e.g. 42.6633, 21.1622',
    noCoordinates: 'Enter coordinates like 42.6633, 21.1622.',
    linkWithoutCoordinates:
      'This link has no coordinates. Open it, press and hold the place, then copy its coordinates.',
  },
} as const;
