import { useEffect, useRef } from 'react';
import type { VideoPlayerProps } from '../../src/services/players';
import type { FakeFiles } from './fake-files';

/** A player that is ready as soon as its file exists, and fails when it does not. */
export function createFakeVideoPlayer(files: FakeFiles) {
  const mountedPlayers = new Set<{ current: VideoPlayerProps }>();

  function VideoPlayer(props: VideoPlayerProps) {
    const propsRef = useRef(props);
    propsRef.current = props;
    useEffect(() => {
      mountedPlayers.add(propsRef);
      if (files.contents.has(props.path)) {
        propsRef.current.onReady?.();
      } else {
        propsRef.current.onError?.(
          new Error(`File ${props.path} does not exist.`),
        );
      }
      return () => {
        mountedPlayers.delete(propsRef);
      };
    }, [props.path]);
    return null;
  }

  const getMountedPlayers = () =>
    [...mountedPlayers].map(({ current }) => current);

  return Object.assign(VideoPlayer, {
    getMountedPlayers,
    getPlayingPaths: () =>
      getMountedPlayers()
        .filter(player => player.isPlaying)
        .map(player => player.path),
  });
}
