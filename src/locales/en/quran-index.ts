export const quranIndex = {
  separator: ' · ',
  continueReading: 'Continue reading',
  startReading: 'Start reading',
};
