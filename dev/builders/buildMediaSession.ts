import type { InstalledApp } from '../../src/shared/native/NativeApps';
import type { RawMediaSession } from '../../src/shared/native/NativeMediaSessions';
import { PlaybackAction, PlaybackStateCode } from './androidConstants';
import { buildImageHandle } from './buildImageHandle';
import { applyOverrides, type DeepPartial } from './deepPartial';
import {
  DEFAULT_INSTALLED_APPS,
  getAppLabel,
  PLAYER_PACKAGE,
} from './installedApps';

export type RawPlaybackState = NonNullable<RawMediaSession['playbackState']>;
type RawMetadata = NonNullable<RawMediaSession['metadata']>;

const ALL_ACTION_FLAGS = Object.values<number>(PlaybackAction).reduce(
  (flags, flag) => flags + flag,
);

const buildPlaybackState = (
  overrides?: Partial<RawPlaybackState>,
): RawPlaybackState =>
  applyOverrides<RawPlaybackState>(
    {
      state: PlaybackStateCode.PLAYING,
      actionFlags: ALL_ACTION_FLAGS,
      positionMs: 0,
      positionUpdatedAtMs: Date.now(),
      playbackSpeed: 1,
    },
    overrides,
  );

const buildMetadata = ({
  art,
  ...overrides
}: DeepPartial<RawMetadata> = {}): RawMetadata =>
  applyOverrides<RawMetadata>(
    { title: null, artist: null, durationMs: 0, art: buildImageHandle(art) },
    overrides,
  );

/** A local, playing session. playbackState and metadata are null only when passed as null. */
export const buildMediaSession = (
  overrides: DeepPartial<RawMediaSession> = {},
  installedApps: InstalledApp[] = DEFAULT_INSTALLED_APPS,
): RawMediaSession => {
  const { packageName = PLAYER_PACKAGE, playbackState, metadata } = overrides;

  return {
    sessionId: overrides.sessionId ?? packageName,
    packageName,
    appLabel: overrides.appLabel ?? getAppLabel(packageName, installedApps),
    playbackState:
      playbackState === null ? null : buildPlaybackState(playbackState),
    metadata: metadata === null ? null : buildMetadata(metadata),
    volume: applyOverrides<RawMediaSession['volume']>(
      { isRemote: false, isFixed: false, currentLevel: 8, maxLevel: 15 },
      overrides.volume,
    ),
  };
};
