import { useEffect, useImperativeHandle, useRef } from 'react';
import type { AudioPlayerProps } from '../../src/services/players';

const PROGRESS_INTERVAL_MS = 50;

interface OpenPlayer {
  props: AudioPlayerProps;
  positionMs: number;
}

/** Audio players that load at once and play on Jest's fake timers. */
export function createFakeAudio() {
  const openPlayers = new Set<OpenPlayer>();
  let stallEndMs = -Infinity;

  const getPlayingPlayers = () =>
    [...openPlayers].filter(({ props }) => props.isPlaying);

  function advancePlayer(player: OpenPlayer) {
    if (performance.now() <= stallEndMs) {
      return;
    }
    player.positionMs += PROGRESS_INTERVAL_MS * player.props.rate;
    // The tolerance absorbs the rounding error of a rate such as 1/3.
    if (player.positionMs < audio.durationMs - 0.001) {
      player.props.onProgress(player.positionMs);
    } else {
      player.props.onEnd();
    }
  }

  function Player(props: AudioPlayerProps) {
    const player = useRef<OpenPlayer>({ props, positionMs: 0 }).current;
    player.props = props;
    useImperativeHandle(props.ref, () => ({
      seek(positionMs) {
        player.positionMs = positionMs;
      },
    }));
    useEffect(() => {
      openPlayers.add(player);
      player.props.onLoad();
      return () => {
        openPlayers.delete(player);
      };
    }, [player]);
    useEffect(() => {
      if (!props.isPlaying) {
        return;
      }
      const { path, rate } = player.props;
      audio.playbacks.push({
        path,
        rate,
        startPositionMs: player.positionMs,
        startTimeMs: performance.now(),
      });
      const timer = setInterval(advancePlayer, PROGRESS_INTERVAL_MS, player);
      return () => clearInterval(timer);
    }, [player, props.isPlaying]);
    return null;
  }

  const audio = {
    Player,
    /** The duration of every file; the fixture sounds have the default. */
    durationMs: 6000,
    /** One entry for each time that a player started to play. */
    playbacks: [] as {
      path: string;
      rate: number;
      startPositionMs: number;
      startTimeMs: number;
    }[],
    getOpenPlayerCount: () => openPlayers.size,
    getPlayingPaths: () => getPlayingPlayers().map(({ props }) => props.path),
    /** Holds the position, without any event, for the next `durationMs`. */
    stall(durationMs: number) {
      stallEndMs = performance.now() + durationMs;
    },
    /** Reports a system pause, as for a call. Call it inside `act`. */
    interrupt() {
      getPlayingPlayers().forEach(({ props }) => props.onInterruption());
    },
    /** Reports an error from every open player. Call it inside `act`. */
    fail() {
      [...openPlayers].forEach(({ props }) =>
        props.onError(new Error('The audio file could not be decoded.')),
      );
    },
  };
  return audio;
}
