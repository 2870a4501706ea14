import {fitCamera} from './camera';
import {type Label, listLabels, placeLabels} from './labels';
import {getWorldSize} from './projection';
import {getViewport} from './viewport';

const ZOOM = 10;
const SIZE = {width: 390, height: 600};
const countryViewport = getViewport(fitCamera({positions: []}, SIZE), SIZE);

/** `x` and `y` are in pixels. */
function createLabel(text: string, x: number, y: number): Label {
  const point = {x: x / getWorldSize(ZOOM), y: y / getWorldSize(ZOOM)};
  return {key: `${text}/${x}`, kind: 'town', text, point, angle: 0};
}

test.each([
  ['sq', 'Prishtinë'],
  ['en', 'Pristina'],
])('labels in %s name the capital %s', (language, expectedText) => {
  const texts = listLabels(countryViewport, language).map(({text}) => text);

  expect(texts).toContain(expectedText);
});

test('of two overlapping labels, the first stays', () => {
  const labels = [
    createLabel('Prishtinë', 100, 100),
    createLabel('Fushë Kosovë', 80, 108),
    createLabel('Lipjan', 100, 160),
  ];

  const texts = placeLabels(labels, [], ZOOM).map(({text}) => text);

  expect(texts).toEqual(['Prishtinë', 'Lipjan']);
});

test('a label moves below the marker that covers it', () => {
  const label = createLabel('Pejë', 100, 100);
  const marker = {point: label.point, box: {width: 44, height: 44, offsetY: 0}};

  const [placedLabel] = placeLabels([label], [marker], ZOOM);

  expect(placedLabel?.box).toMatchObject({height: 20, offsetY: 34});
});

test('a street name repeats only at a distance', () => {
  const labels = [100, 250, 400].map(x => createLabel('Rruga B', x, 100));

  const keys = placeLabels(labels, [], ZOOM).map(({key}) => key);

  expect(keys).toEqual(['Rruga B/100', 'Rruga B/400']);
});
