import fc from 'fast-check';

import { verseById, verseByKey } from '@/lib/quran';
import { disk } from '@/testing/fake-async-storage';
import { fakeMp3, listen, phone, settle, sounding } from '@/testing/fake-playlist';
import { heard, install, launch, serveVerses, VERSE_MS, wholeVerse } from '@/testing/fake-playlist-app';
import { memoryFiles } from '@/testing/memory-files';

const B = '1:1';
const lengths = (amount) => ({ unit: 'lengths', amount });
const seconds = (amount) => ({ unit: 'seconds', amount });

describe.each(['android', 'ios'])('on %s, with timers frozen', (os) => {
  let app;
  beforeEach(async () => void (app = await install(os)));

  test.each([
    ['1:1', '1:3', { each: 2 }, ['1:1', '1:1', '1:2', '1:2', '1:3', '1:3']],
    ['13:43', '13:43', { each: 3 }, ['13:43', '13:43', '13:43']],
    ['112:1', '112:1', { each: 3 }, [B, '112:1', '112:1', '112:1']],
    ['112:1', '112:4', {}, [B, '112:1', '112:2', '112:3', '112:4']],
    ['113:5', '114:1', {}, ['113:5', B, '114:1']],
    ['8:75', '9:1', {}, ['8:75', '9:1']],
    ['1:4', '1:5', { loops: 2, rest: 3 }, ['1:4', '1:5', '3s', '1:4', '1:5']],
  ])('%s to %s with %j, then silence', async (from, to, options, expected) => {
    app.startDrill(app.drill(from, to, options));
    await listen();
    expect(heard()).toEqual(expected);
    expect([app.state().status, app.shown(), phone.lockScreen]).toEqual(['idle', null, null]);
  });

  test('500 verses with repeats and pauses play whole and in order, from one download each', async () => {
    const verses = Array.from({ length: 500 }, (_, index) => verseById(verseByKey('2:200').id + index));
    app.startDrill(app.drill('2:200', verses[499].key, { each: 2, pause: seconds(1) }));
    await listen(Infinity, 5000);
    expect(heard()).toEqual(
      verses.flatMap(({ key, ayah }) => [...(ayah === 1 ? [B] : []), key, '1s', key, '1s']),
    );
    expect(phone.heard.filter(({ uri, ms }) => uri.endsWith('.mp3') && ms !== VERSE_MS)).toEqual([]);
    expect(memoryFiles.requests.filter((url) => url.endsWith('.mp3'))).toHaveLength(501);
    expect(phone.playlists).toHaveLength(1);
    expect(phone.longestList).toBeLessThan(os === 'ios' ? 220 : 25);
    expect(app.usePlaces.getState().places.map(({ verse }) => verse)).toEqual([verses[499].key]);
  });

  test('rapid taps never leave two sounds, or one that the player does not show', async () => {
    const taps = {
      toggle: () => app.togglePlay(app.verse('2:2')),
      next: () => app.skipVerse('next'),
      previous: () => app.skipVerse('previous'),
      husary: () => app.usePreferences.update({ reciter: 'husary' }),
      salama: () => app.usePreferences.update({ reciter: 'salama' }),
      faster: () => app.usePreferences.update({ speed: 3 - app.usePreferences.getState().speed }),
      elsewhere: () => app.playFrom(app.verse('18:10')),
      stop: () => app.stopRecitation(),
      instant: () => Promise.resolve(),
      moment: () => listen(700),
    };
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom(...Object.keys(taps)), { maxLength: 25, size: 'max' }),
        async (names) => {
          app.stopRecitation();
          memoryFiles.stored.clear();
          for (const name of names) {
            const result = taps[name]();
            if (result) await result;
          }
          await settle();
          const { status, cue } = app.state();
          const file = app.audioName(cue?.kind === 'verse' ? cue.verse : app.verse(B));
          const expected = status === 'playing' ? [`memory:audio/${app.currentReciter().id}/${file}`] : [];
          expect(sounding().map(({ sources, index }) => sources[index].uri)).toEqual(expected);
          expect(['playing', 'paused', 'idle']).toContain(status);
          expect(phone.playlists.filter(({ released }) => !released).length).toBeLessThanOrEqual(1);
        },
      ),
    );
    expect(phone.mostAtOnce).toBe(1);
  });

  test('a call resumes the same play; pulled headphones leave it paused', async () => {
    app.startDrill(app.drill('2:255', '2:255', { each: 3 }));
    await listen(VERSE_MS + 1000);
    const [native] = sounding();
    native.pause();
    await settle();
    expect(app.shown()).toMatchObject({ status: 'paused', subtitle: 'Play 2 of 3' });
    native.play();
    await listen(500);
    expect(app.shown()).toMatchObject({ status: 'playing', subtitle: 'Play 2 of 3' });
    native.pause();
    await listen();
    expect(app.state().status).toBe('paused');
    app.togglePlay(app.verse('1:1'));
    await listen();
    expect(phone.heard.map(({ ms }) => ms)).toEqual([VERSE_MS, VERSE_MS, VERSE_MS]);
  });

  test('the lock screen names the verse and reciter, and its buttons move the app', async () => {
    app.playFrom(app.verse('2:254'));
    await listen(VERSE_MS + 100);
    expect(phone.mode).toMatchObject({ shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
    expect(phone.lockScreen.metadata).toEqual({ title: 'Al-Baqarah 255', artist: 'Mishary Alafasy' });
    phone.lockScreen.playlist.next();
    await settle();
    expect(app.state().shaded.key).toBe('2:256');
    phone.lockScreen.playlist.previous();
    await settle();
    expect(phone.lockScreen.metadata.title).toBe('Al-Baqarah 255');
  });

  test.each([
    ['a 404', { status: 404 }, 'missing'],
    ['a lost network', null, 'network'],
    ['a dropped connection', { ...wholeVerse, dropAt: 500 }, 'network'],
    ['a cut-off file', { body: wholeVerse.body.subarray(0, 5000) }, 'damaged'],
    ['an error page', { body: '<html>Sign in to this network</html>' }, 'damaged'],
    ['a stall', { ...wholeVerse, delay: new Promise(() => {}) }, 'network'],
  ])('%s stops at its verse, and retry goes on from there', async (_name, answer, fault) => {
    memoryFiles.answer = (url) => (url.endsWith('002004.mp3') ? answer : serveVerses(url));
    app.startDrill(app.drill('2:2', '2:5'));
    await listen();
    expect(app.state()).toMatchObject({ status: 'failed', fault, verse: { key: '2:4' }, shaded: null });
    memoryFiles.answer = serveVerses;
    app.togglePlay(app.verse('1:1'));
    await listen();
    expect(heard().filter((name) => name.includes(':'))).toEqual(['2:2', '2:3', '2:4', '2:5']);
  });

  test('a reciter whose every file ends inside a frame plays after one retry', async () => {
    memoryFiles.answer = (url) =>
      url.endsWith('.mp3') ? { body: wholeVerse.body.subarray(0, -10) } : serveVerses(url);
    app.startDrill(app.drill('2:2', '2:4'));
    await listen();
    expect(app.state()).toMatchObject({ status: 'failed', fault: 'damaged', verse: { key: '2:2' } });
    app.togglePlay(app.verse('1:1'));
    await listen();
    expect(heard().filter((name) => name.includes(':'))).toEqual(['2:2', '2:3', '2:4']);
  });

  test('a late verse shows buffering, keeps the session alive, and then plays', async () => {
    let arrive;
    const delay = new Promise((resolve) => (arrive = resolve));
    memoryFiles.answer = (url) => (url.endsWith('002003.mp3') ? { ...wholeVerse, delay } : serveVerses(url));
    app.startDrill(app.drill('2:2', '2:4'));
    await listen(VERSE_MS + 4000);
    expect(app.state()).toMatchObject({ status: 'buffering', verse: { key: '2:3' }, shaded: null });
    arrive();
    await listen();
    expect(heard()).toEqual(['2:2', '4s', '2:3', '2:4']);
  });

  test('a network that returns before the verse is due costs nothing', async () => {
    memoryFiles.answer = (url) => (url.endsWith('002004.mp3') ? null : serveVerses(url));
    app.startDrill(app.drill('2:2', '2:4'));
    await listen(1000);
    memoryFiles.answer = serveVerses;
    await listen();
    expect(heard()).toEqual(['2:2', '2:3', '2:4']);
  });

  test('a sleep timer of 15 minutes stops at the end of a verse, and play goes on with the next', async () => {
    memoryFiles.answer = (url) => (url.endsWith('.mp3') ? { body: fakeMp3(42_000) } : null);
    app.playFrom(app.verse('2:2'));
    app.setSleepTimer(15);
    await listen();
    expect(phone.heard.map(({ ms }) => ms)).toEqual(Array(22).fill(42_000));
    expect(app.state()).toMatchObject({ status: 'paused', sleep: null, verse: { key: '2:24' } });
    app.togglePlay(app.verse('1:1'));
    await listen(1000);
    expect(heard().slice(-2)).toEqual(['2:23', '2:24']);
  });

  test('a change of speed neither skips nor repeats, and a fixed pause keeps its length', async () => {
    app.startDrill(app.drill('2:2', '2:3', { pause: seconds(3) }));
    await listen(400);
    app.usePreferences.update({ speed: 2 });
    await listen();
    expect(heard()).toEqual(['2:2', '3s', '2:3', '3s']);
    expect(phone.heard.map(({ ms }) => ms)).toEqual([1400, 3000, 1200, 3000]);
  });
});

describe('a drill', () => {
  let app;
  beforeEach(async () => void (app = await install()));

  test('a pause of one length after an 8-second verse lasts 8 seconds', async () => {
    memoryFiles.answer = (url) => (url.endsWith('.mp3') ? { body: fakeMp3(8000) } : null);
    app.startDrill(app.drill('2:2', '2:2', { each: 2, pause: lengths(1) }));
    await listen();
    expect(heard()).toEqual(['2:2', '8s', '2:2', '8s']);
  });

  test('nothing is shaded during the basmala', async () => {
    app.playFrom(app.verse('20:1'));
    await listen(100);
    expect(app.state()).toMatchObject({ status: 'playing', shaded: null, verse: { key: '20:1' } });
    await listen(VERSE_MS);
    expect([heard(), app.state().shaded.key]).toEqual([[B, '20:1'], '20:1']);
  });

  test('it keeps its verse and play when the reciter changes', async () => {
    app.startDrill(app.drill('2:2', '2:3', { each: 2 }));
    await listen(VERSE_MS + 100);
    app.usePreferences.update({ reciter: 'husary' });
    await listen();
    expect(heard()).toEqual(['2:2', '2:2', '2:2', '2:3', '2:3']);
    expect(phone.heard.map(({ uri }) => uri.split('/')[1]).join()).toBe(
      'alafasy,alafasy,husary,husary,husary',
    );
  });

  test('it resumes on the same play and pass after a kill, even through its own link', async () => {
    const options = { each: 2, loops: 2 };
    app.startDrill(app.drill('2:2', '2:3', options));
    await listen(5 * VERSE_MS + 100);
    app = await launch();
    app.armDrill(app.drill('2:2', '2:3', options));
    expect(app.shown()).toMatchObject({ status: 'paused', subtitle: 'Play 2 of 2, pass 2 of 2' });
    app.togglePlay(app.verse('1:1'));
    await listen();
    expect(heard()).toEqual(['2:2', '2:3', '2:3']);
    app = await launch();
    app.restoreDrill();
    expect(app.state().status).toBe('idle');
  });

  test.each([
    ['outside its range', (text) => text.replace('"verse":"2:2"', '"verse":"3:2"')],
    ['that does not exist', (text) => text.replace('"verse":"2:2"', '"verse":"2:999"')],
  ])('a saved place %s is not resumed', async (_name, damage) => {
    app.armDrill(app.drill('2:2', '2:3'));
    await settle();
    disk.values.set('saved/drill/place', damage(disk.values.get('saved/drill/place')));
    app = await launch();
    app.restoreDrill();
    expect(app.state().status).toBe('idle');
  });

  test('recall mode uncovers what is recited or tapped, and veils it again for the next pass', async () => {
    const veiled = () =>
      ['2:1', '2:2', '2:3', '2:4', '2:5'].filter((key) => app.isVeiled(app.state(), app.verse(key)));
    app.armDrill(app.drill('2:2', '2:4', { recall: true, loops: 2 }));
    expect(veiled()).toEqual(['2:2', '2:3', '2:4']);
    app.uncover(app.verse('2:4'));
    app.togglePlay(app.verse('1:1'));
    await listen(100);
    expect(veiled()).toEqual(['2:3']);
    await listen(3 * VERSE_MS);
    expect(veiled()).toEqual(['2:3', '2:4']);
  });

  test('a sleep timer that is cancelled in its last verse, or runs out in a pause, stops nothing', async () => {
    app.playFrom(app.verse('2:2'));
    app.setSleepTimer(0.01);
    await listen(300);
    app.setSleepTimer(null);
    await listen(VERSE_MS);
    app.setSleepTimer(5);
    app.togglePlay(app.verse('1:1'));
    jest.setSystemTime(Date.now() + 3_600_000);
    app.togglePlay(app.verse('1:1'));
    await listen(2 * VERSE_MS);
    expect(heard()).toEqual(['2:2', '2:3', '2:4', '2:5']);
  });

  test('a file that the player refuses is fetched again on retry', async () => {
    app.startDrill(app.drill('2:2', '2:2'));
    await settle();
    sounding()[0].fail();
    await settle();
    expect(app.state()).toMatchObject({ status: 'failed', fault: 'damaged' });
    app.togglePlay(app.verse('1:1'));
    await listen();
    expect([heard(), memoryFiles.requests.filter((url) => url.endsWith('.mp3')).length]).toEqual([
      ['2:2'],
      2,
    ]);
  });

  test('another sound silences it', async () => {
    app.playFrom(app.verse('2:2'));
    await listen(100);
    app.claimSound(
      { kind: 'stream', toggle() {}, stop() {} },
      { status: 'playing', title: 'Radio', subtitle: '' },
    );
    expect([sounding(), app.state().status, app.shown().title]).toEqual([[], 'idle', 'Radio']);
  });
});
