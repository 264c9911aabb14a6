import fc from 'fast-check';
import {
  advanceListeningMeter,
  createListeningMeter,
  getListenedSec,
} from '../../frontend/domain/listening';

const DURATION_SEC = 300;

/** Each event is [arrivalSec, positionSec, state]; state defaults to "playing". */
function measureListenedSec(events) {
  const meter = events.reduce(
    (previousMeter, [arrivalSec, positionSec, state = 'playing']) =>
      advanceListeningMeter(previousMeter, { state, positionSec }, arrivalSec * 1000, DURATION_SEC),
    createListeningMeter(0),
  );
  return getListenedSec(meter);
}

/** An event every 0.5 s of audio from startSec to endSec, both inclusive. */
function createTicks(startSec, endSec, getArrivalSec = (positionSec) => positionSec) {
  return Array.from({ length: (endSec - startSec) * 2 + 1 }, (_, index) => {
    const positionSec = startSec + index / 2;
    return [getArrivalSec(positionSec), positionSec];
  });
}

test.each([299.1, 300, 300.9])('rule 6: a %s s file of a 300 s session gives 300', (fileSec) => {
  expect(measureListenedSec([...createTicks(0, 299), [fileSec, fileSec, 'finished']])).toBe(300);
});

test('events that arrive together after a delay lose nothing', () => {
  expect(measureListenedSec(createTicks(0, 120, () => 120))).toBe(120);
});

test('a long gap between events counts when the elapsed time explains it', () => {
  expect(
    measureListenedSec([
      [0, 0],
      [180, 180],
    ]),
  ).toBe(180);
});

test('a forward seek during a gap counts only the elapsed time', () => {
  expect(
    measureListenedSec([
      [0, 0],
      [30, 200],
    ]),
  ).toBe(30);
});

test('rule 6: a lock-screen seek adds nothing', () => {
  const ticksAfterSeek = createTicks(200, 210, (positionSec) => positionSec - 170);
  expect(measureListenedSec([...createTicks(0, 30), ...ticksAfterSeek])).toBe(40);
});

test('audio played again after a backward seek counts again', () => {
  const ticksAfterSeek = createTicks(15, 30, (positionSec) => positionSec + 15);
  expect(measureListenedSec([...createTicks(0, 30), ...ticksAfterSeek])).toBe(45);
});

test.each(['paused', 'buffering'])('rule 6: a seek after a long time %s adds nothing', (state) => {
  expect(measureListenedSec([...createTicks(0, 30), [30, 30, state], [900, 200]])).toBe(30);
});

test('a system clock that is set back subtracts nothing', () => {
  expect(measureListenedSec([...createTicks(0, 30), [-3600, 45]])).toBe(30);
});

test('a failure at position 0 keeps the listened time', () => {
  expect(measureListenedSec([...createTicks(0, 30), [40, 0, 'failed']])).toBe(30);
});

test('rule 6: any pauses, delays and position jitter still give exactly 300', () => {
  const step = fc.record({
    advanceSec: fc.double({ min: 0.05, max: 1, noNaN: true }),
    delaySec: fc.nat(60),
    state: fc.constantFrom('playing', 'paused', 'buffering'),
    jitterSec: fc.double({ min: 0, max: 0.2, noNaN: true }),
  });
  const property = fc.property(fc.array(step, { minLength: 1 }), (steps) => {
    const events = [];
    let [arrivalSec, positionSec] = [0, 0];
    for (let index = 0; positionSec < DURATION_SEC - 1; index += 1) {
      const { advanceSec, delaySec, state, jitterSec } = steps[index % steps.length];
      arrivalSec += delaySec;
      positionSec += advanceSec;
      events.push([arrivalSec, positionSec], [arrivalSec, positionSec - jitterSec, state]);
    }
    expect(measureListenedSec([...events, [arrivalSec, DURATION_SEC, 'finished']])).toBe(300);
  });
  fc.assert(property, { seed: 6 });
});

test('rule 6: with any seeks, the result is within 1 s of the audio played', () => {
  const segment = fc.record({
    seekSec: fc.constantFrom(-15, -10, 10, 15),
    tickCount: fc.integer({ min: 1, max: 20 }),
    secBeforeSeek: fc.double({ min: 0, max: 0.49, noNaN: true }),
  });
  const property = fc.property(fc.array(segment, { maxLength: 6 }), (segments) => {
    const events = createTicks(0, 100);
    let [playedSec, positionSec] = [100, 100];
    for (const { seekSec, tickCount, secBeforeSeek } of segments) {
      events.push([(playedSec += secBeforeSeek), (positionSec += secBeforeSeek + seekSec)]);
      for (let tick = 0; tick < tickCount; tick += 1) {
        events.push([(playedSec += 0.5), (positionSec += 0.5)]);
      }
    }
    expect(Math.abs(measureListenedSec(events) - playedSec)).toBeLessThan(1.01);
  });
  fc.assert(property, { seed: 7 });
});
