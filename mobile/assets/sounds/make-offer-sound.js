// Writes offer.wav: `node make-offer-sound.js`. The notes are high, where a small speaker is loudest over traffic.
const { Buffer } = require('node:buffer');
const { writeFileSync } = require('node:fs');

const RATE = 11_025;
const NOTE_SAMPLES = 1800;
const PHRASE_HZ = [1319, 1661, 1976, 2637, 0, 0];
const notes = [...PHRASE_HZ, ...PHRASE_HZ, ...PHRASE_HZ, ...PHRASE_HZ];

const samples = Int16Array.from({ length: notes.length * NOTE_SAMPLES }, (_, index) => {
  const into = index % NOTE_SAMPLES;
  const envelope = Math.min(1, into / 60, (NOTE_SAMPLES - into) / 600);
  return 31_000 * envelope * Math.sin((2 * Math.PI * notes[Math.floor(index / NOTE_SAMPLES)] * into) / RATE);
});

const text = (value) => Buffer.from(value, 'ascii');
const long = (...values) => Buffer.from(Uint32Array.from(values).buffer);
const short = (...values) => Buffer.from(Uint16Array.from(values).buffer);

// Linear PCM, mono, 16 bits: what both Android and iOS accept as a notification sound.
const format = [text('WAVEfmt '), long(16), short(1, 1), long(RATE, RATE * 2), short(2, 16)];
const data = [text('data'), long(samples.byteLength), Buffer.from(samples.buffer)];
writeFileSync('offer.wav', Buffer.concat([text('RIFF'), long(36 + samples.byteLength), ...format, ...data]));
