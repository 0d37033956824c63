import { count } from './grammar';

export const media = {
  lectures: 'Lectures and sermons',
  radio: 'Radio',
  streamed: 'In Arabic. Listening needs a connection.',
  recordings: (number: number): string => count(number, 'recording'),
  allSeries: 'All series',
  noSuchSeries: 'This link names no series.',
  resumeAt: (time: string): string => `Resume at ${time}`,
  finished: 'Finished',
  live: 'Live',
  playing: 'Playing',
  paused: 'Paused',
  stationUnavailable: 'Station unavailable',
  lectureUnavailable: 'Recording unavailable',
  unavailableHint: 'Check your connection, then try again.',
  position: 'Position',
  rewind: (seconds: number): string => `Back ${seconds} seconds`,
  forward: (seconds: number): string => `Forward ${seconds} seconds`,
};
