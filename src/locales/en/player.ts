export const player = {
  play: 'Play',
  pause: 'Pause',
  previous: 'Previous',
  next: 'Next',
  stop: 'Stop and close',
  open: 'Open the player',
  buffering: 'Buffering…',
  idle: { title: 'Nothing is playing', hint: 'Start a recitation from the Mushaf, a lecture or a station.' },
};
