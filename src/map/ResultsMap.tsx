import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import {Keyboard} from 'react-native';

import type {Focus, Padding} from './camera';
import {ClusterMarker, getClusterBox} from './ClusterMarker';
import {
  type Cluster,
  createClusterIndex,
  listClusters,
  type MapItem,
} from './clusters';
import {MapView} from './MapView';
import {type Coordinates, projectCoordinates} from './projection';
import {SelectionPanel} from './SelectionPanel';
import {DETAIL_ZOOM, isInMapBounds} from './tileSet';
import {useMap} from './useMap';
import {USER_POSITION_BOX, UserPositionMarker} from './UserPositionMarker';

type Props<Provider> = {
  providers: Provider[];
  /** The map fits the providers again when this changes. */
  fitKey: string;
  userPosition?: Coordinates;
  /** Renders the card of a selected provider. */
  renderProvider(provider: Provider): ReactNode;
  /** Shown at the top of the map. */
  children?: ReactNode;
};

/** Keeps fitted pins clear of the header, the edges and the scale bar. */
const FIT_PADDING: Padding = {top: 104, bottom: 64, horizontal: 44};

/** One step past DETAIL_ZOOM separates most pins of one town. */
const MAX_FIT_ZOOM = DETAIL_ZOOM + 1;

/** The share of the map's height that stays visible above the selection. */
const UNCOVERED_RATIO = {card: 0.45, list: 0.22};

export function ResultsMap<Provider extends MapItem & {name: string}>({
  providers,
  fitKey,
  userPosition,
  renderProvider,
  children,
}: Props<Provider>) {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const clearSelection = () => setSelectedIds([]);
  const userPositions =
    userPosition && isInMapBounds(userPosition) ? [userPosition] : [];
  const resultsFocus: Focus =
    providers.length === 0
      ? {positions: []}
      : {
          positions: [...providers, ...userPositions],
          maxZoom: MAX_FIT_ZOOM,
          padding: FIT_PADDING,
        };
  const map = useMap(resultsFocus);

  const fitResults = useEffectEvent(() => {
    clearSelection();
    map.showFocus(resultsFocus);
  });
  const hasProviders = providers.length > 0;
  useEffect(() => fitResults(), [fitKey, hasProviders]);

  const index = useMemo(() => createClusterIndex(providers), [providers]);
  const clusters = map.view ? listClusters(index, map.view.viewport) : [];
  const isSelected = ({id}: Provider) => selectedIds.includes(id);
  const selectedProviders = providers.filter(isSelected);

  const openCluster = ({point, items, expansionZoom}: Cluster<Provider>) => {
    // The keyboard of the search field would cover the selection.
    Keyboard.dismiss();
    if (expansionZoom) {
      clearSelection();
      map.showFocus({
        positions: items,
        minZoom: expansionZoom,
        maxZoom: Math.max(expansionZoom, MAX_FIT_ZOOM),
        padding: FIT_PADDING,
      });
    } else {
      setSelectedIds(items.map(({id}) => id));
      map.revealPoint(
        point,
        items.length > 1 ? UNCOVERED_RATIO.list : UNCOVERED_RATIO.card,
      );
    }
  };

  return (
    <MapView
      map={map}
      header={children}
      footer={
        selectedProviders.length > 0 && (
          <SelectionPanel
            providers={selectedProviders}
            renderProvider={renderProvider}
            onClose={clearSelection}
          />
        )
      }
      onTap={clearSelection}
      markerBoxes={[
        ...clusters.map(cluster => ({
          point: cluster.point,
          box: getClusterBox(cluster),
        })),
        ...userPositions.map(position => ({
          point: projectCoordinates(position),
          box: USER_POSITION_BOX,
        })),
      ]}
      renderMarkers={frame => (
        <>
          {clusters.map(cluster => (
            <ClusterMarker
              key={cluster.key}
              cluster={cluster}
              frame={frame}
              isSelected={cluster.items.some(isSelected)}
              onPress={() => openCluster(cluster)}
            />
          ))}
          {userPosition && (
            <UserPositionMarker position={userPosition} frame={frame} />
          )}
        </>
      )}
    />
  );
}
