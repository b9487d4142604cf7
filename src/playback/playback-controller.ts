import { PlaybackClock } from './playback-clock';
import type { DisplayedPosition } from './use-displayed-position';

// Playback has stalled after this many timer ticks without progress. A single timeout
// would also expire while the JavaScript thread is blocked, ahead of the queued events.
const STALL_TICK_MS = 500;
const STALL_TICK_COUNT = 4;

export interface PlaybackListeners {
  /** The sound played to its end, and is rewound. */
  onEnd?(): void;
  /** The sound fell behind the wall clock. It goes on playing when it can. */
  onStall?(): void;
  /** A call, the background, a change of screen or another sound paused it. */
  onInterruption?(): void;
  onError?(error: Error): void;
}

export interface PlaybackState {
  mode: 'stopped' | 'playing' | 'paused' | 'failed';
  isLoaded: boolean;
  /** A new object for each seek that the player must perform. */
  seekRequest: { positionMs: number } | null;
}

const INITIAL_STATE: PlaybackState = {
  mode: 'stopped',
  isLoaded: false,
  seekRequest: null,
};

/** The state of one audio file's playback at one rate. Every method is bound. */
export class PlaybackController {
  /** The controller that played last; starting another one interrupts it. */
  private static active: PlaybackController | null = null;

  listeners: PlaybackListeners = {};
  private readonly rate: number;
  private readonly display: DisplayedPosition;
  private readonly subscribers = new Set<() => void>();
  private state = INITIAL_STATE;
  private clock: PlaybackClock | null = null;
  private resumePositionMs = 0;
  private hasReportedStall = false;
  private stallTimer?: ReturnType<typeof setInterval>;

  constructor(rate: number, display: DisplayedPosition) {
    this.rate = rate;
    this.display = display;
  }

  getState = (): PlaybackState => this.state;

  subscribe = (subscriber: () => void): (() => void) => {
    this.subscribers.add(subscriber);
    return () => this.subscribers.delete(subscriber);
  };

  play = (): void => {
    if (this.state.mode === 'playing') {
      return;
    }
    PlaybackController.active?.interrupt();
    PlaybackController.active = this;
    this.startClock();
    this.updateState({ mode: 'playing' });
  };

  pause = (): void => {
    if (this.state.mode === 'playing') {
      this.freezeDisplay();
      this.updateState({ mode: 'paused' });
    }
  };

  seek = (positionMs: number): void => {
    this.moveTo(positionMs);
    if (this.state.mode === 'playing') {
      this.startClock();
    }
    this.updateState({
      mode: this.state.mode === 'playing' ? 'playing' : 'paused',
      seekRequest: { positionMs },
    });
  };

  stop = (): void => {
    if (this.state.mode !== 'stopped') {
      this.moveTo(0);
      this.updateState({ mode: 'stopped', seekRequest: { positionMs: 0 } });
    }
  };

  interrupt = (): void => {
    const wasPlaying = this.state.mode === 'playing';
    this.pause();
    if (wasPlaying) {
      this.listeners.onInterruption?.();
    }
  };

  getAudioOriginMs = (): number | null =>
    this.clock?.getAudioOriginMs() ?? null;

  getStallStartMs = (): number | null =>
    this.clock?.getStallStartMs(performance.now()) ?? null;

  handleBlur = (): void => {
    this.interrupt();
    if (this.state.mode === 'paused') {
      this.stop();
    }
  };

  handleLoad = (): void => this.updateState({ isLoaded: true });

  handleProgress = (positionMs: number): void => {
    if (this.state.mode !== 'playing' || !this.clock) {
      return;
    }
    const anchor = this.clock.addSample({
      positionMs,
      arrivalMs: performance.now(),
    });
    if (anchor) {
      this.resumePositionMs = positionMs;
      this.display.followAnchor(anchor);
      this.restartStallTimer();
      if (this.clock.hasStalled()) {
        this.reportStall();
      }
    }
  };

  handleBufferingChange = (isBuffering: boolean): void => {
    if (isBuffering) {
      this.display.freeze();
    }
  };

  handleEnd = (): void => {
    if (this.state.mode === 'playing') {
      this.stop();
      this.listeners.onEnd?.();
    }
  };

  handleError = (error: Error): void => {
    this.moveTo(0);
    this.updateState({ ...INITIAL_STATE, mode: 'failed' });
    this.listeners.onError?.(error);
  };

  private startClock(): void {
    this.clock = new PlaybackClock(
      this.rate,
      this.resumePositionMs,
      performance.now(),
    );
    this.hasReportedStall = false;
    this.restartStallTimer();
  }

  private moveTo(positionMs: number): void {
    this.resumePositionMs = positionMs;
    this.freezeDisplay(positionMs);
  }

  private freezeDisplay(positionMs?: number): void {
    clearInterval(this.stallTimer);
    this.display.freeze(positionMs);
  }

  private restartStallTimer(): void {
    clearInterval(this.stallTimer);
    let tickCount = 0;
    this.stallTimer = setInterval(() => {
      tickCount += 1;
      if (tickCount === STALL_TICK_COUNT) {
        this.reportStall();
      }
    }, STALL_TICK_MS);
  }

  private reportStall(): void {
    if (!this.hasReportedStall) {
      this.hasReportedStall = true;
      this.listeners.onStall?.();
    }
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    this.subscribers.forEach(subscriber => subscriber());
  }
}
