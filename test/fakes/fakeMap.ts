import { useEffect, useImperativeHandle, useRef } from 'react';
import type { MapCamera, ProviderMapProps } from '../../src/shared/map/mapTypes';

/** A provider map that renders nothing, loads at once and records the props that it receives. */
export function createFakeMap() {
  const mountedMaps: { current: ProviderMapProps }[] = [];
  const cameraMoves: Partial<MapCamera>[] = [];

  function ProviderMap(props: ProviderMapProps) {
    const latestProps = useRef(props);
    useEffect(() => {
      latestProps.current = props;
    });
    useImperativeHandle(props.ref, () => ({ moveCamera: (camera) => cameraMoves.push(camera) }));
    useEffect(() => {
      mountedMaps.push(latestProps);
      latestProps.current.onLoaded();
      return () => void mountedMaps.splice(mountedMaps.indexOf(latestProps), 1);
    }, []);
    return null;
  }

  return {
    ProviderMap,
    cameraMoves,
    /** Returns the props of the map that was mounted last. */
    getProps() {
      const latestProps = mountedMaps.at(-1);
      if (!latestProps) throw new Error('No provider map is mounted');
      return latestProps.current;
    },
  };
}
