import { QualityController } from '../../pages/room/qualityController.js';

const SAMPLE_INTERVAL_MS = 500;
const CLEAN_SAMPLE = { roundTripMs: 80, receivedCount: 35, lostCount: 0, frameCount: 12 };
const CONGESTED_SAMPLE = { receivedCount: 15, lostCount: 20, frameCount: 0 };
let controller, timeMs;

beforeEach(() => {
  controller = new QualityController();
  timeMs = 0;
});

function addSamples(durationMs, overrides) {
  for (const endTimeMs = timeMs + durationMs; timeMs < endTimeMs; timeMs += SAMPLE_INTERVAL_MS) {
    controller.addSample({ ...CLEAN_SAMPLE, ...overrides, timeMs });
  }
}

test('light loss keeps the full picture', () => {
  addSamples(60_000, { lostCount: 2 });
  expect(controller.quality).toBe('full');
});

test('a teacher who sends no frames is not taken for congestion', () => {
  addSamples(60_000, { receivedCount: 0, frameCount: 0 });
  expect(controller.quality).toBe('full');
});

test.each([
  ['heavy loss', CONGESTED_SAMPLE],
  ['a growing queue', { roundTripMs: 1500 }],
  ['a picture frozen by light loss', { lostCount: 1, frameCount: 0 }],
])('%s steps down to the small picture', (_description, sample) => {
  addSamples(5000);
  addSamples(3000, sample);
  expect(controller.quality).toBe('small');
});

test('lasting congestion steps down to sound only', () => {
  addSamples(5000, CONGESTED_SAMPLE);
  expect(controller.quality).toBe('audio');
});

test('a network that recovers steps back up to the full picture', () => {
  addSamples(5000, CONGESTED_SAMPLE);
  addSamples(21_000);
  expect(controller.quality).toBe('full');
});

test('a failed step up makes the next one wait longer', () => {
  for (let attempt = 0; attempt < 2; attempt++) {
    addSamples(SAMPLE_INTERVAL_MS, CONGESTED_SAMPLE);
    addSamples(11_000);
  }
  expect(controller.quality).toBe('small');
});

test("the data saver's limit holds on a good network", () => {
  controller.setMaxQuality('small');
  addSamples(60_000);
  expect(controller.quality).toBe('small');
});
