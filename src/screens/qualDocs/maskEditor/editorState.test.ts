import { createEditorState, reduceEditorState, type EditorAction, type EditorState } from './editorState';
import { convertToCanvasRectangle, convertToPagePoint, getPageFrame, MAX_SCALE } from './geometry';

const PAGE = { width: 1000, height: 500 };
/** The fitted page is 400 × 200 points, with its top left corner at (16, 116). */
const CANVAS = { width: 432, height: 432 };

function applyActions(...actions: EditorAction[]) {
  const initialState = reduceEditorState(createEditorState(0, PAGE), { type: 'resizeCanvas', canvas: CANVAS });
  return actions.reduce(reduceEditorState, initialState);
}

function createDrag(fromX: number, fromY: number, toX: number, toY: number): EditorAction[] {
  return [
    { type: 'startDrag', point: { x: fromX, y: fromY } },
    { type: 'updateDrag', point: { x: toX, y: toY } },
    { type: 'endDrag' },
  ];
}

function createPinch(x: number, y: number, scaleChange: number): EditorAction[] {
  return [
    { type: 'startPinch', point: { x, y } },
    { type: 'updatePinch', point: { x, y }, scaleChange },
  ];
}

function matchRectangle(x: number, y: number, width: number, height: number) {
  const matchNumber = (value: number) => expect.closeTo(value, 6);
  return { x: matchNumber(x), y: matchNumber(y), width: matchNumber(width), height: matchNumber(height) };
}

function getFirstBoxFrame({ viewport, boxes }: EditorState) {
  return boxes.map((box) => convertToCanvasRectangle(viewport, box))[0];
}

const DRAW_BOX = createDrag(116, 166, 216, 216);

describe('drawing', () => {
  test('gives a box in fractions of the page', () => {
    expect(applyActions(...DRAW_BOX).boxes).toMatchObject([matchRectangle(0.25, 0.25, 0.25, 0.25)]);
  });

  test('gives the same box from the opposite corner', () => {
    expect(applyActions(...createDrag(216, 216, 116, 166)).boxes).toEqual(applyActions(...DRAW_BOX).boxes);
  });

  test("stops at the page's edges", () => {
    expect(applyActions(...createDrag(0, 0, 432, 432)).boxes).toMatchObject([matchRectangle(0, 0, 1, 1)]);
  });

  test('ignores a drag thinner than the minimum box side', () => {
    expect(applyActions(...createDrag(116, 166, 216, 169)).boxes).toEqual([]);
  });

  test.each([1.5, 3, MAX_SCALE])('puts the box under the finger at scale %d', (scale) => {
    const state = applyActions(...createPinch(300, 180, scale), ...DRAW_BOX);
    expect(getFirstBoxFrame(state)).toEqual(matchRectangle(116, 166, 100, 50));
    expect(state.boxes[0]?.width).toBeCloseTo(0.25 / scale);
  });

  test('leaves no box when a second finger turns it into a pinch', () => {
    const state = applyActions(...DRAW_BOX.slice(0, 2), ...createPinch(216, 216, 2), ...DRAW_BOX.slice(1));
    expect(state.boxes).toEqual([]);
  });

  test('records the page of each box', () => {
    const state = applyActions(...DRAW_BOX, { type: 'showPage', pageIndex: 1, page: PAGE }, ...DRAW_BOX);
    expect(state.boxes.map((box) => box.pageIndex)).toEqual([0, 1]);
  });
});

describe('adjusting a box', () => {
  test("moves it as far as the page's edge", () => {
    const state = applyActions(...DRAW_BOX, ...createDrag(150, 190, 430, 190));
    expect(state.boxes).toMatchObject([matchRectangle(0.75, 0.25, 0.25, 0.25)]);
  });

  test('resizes it by the distance that its handle moved', () => {
    const state = applyActions(...DRAW_BOX, ...createDrag(240, 240, 280, 250));
    expect(getFirstBoxFrame(state)).toEqual(matchRectangle(116, 166, 140, 60));
  });

  test('undoes one change at a time', () => {
    const state = applyActions(...DRAW_BOX, ...createDrag(150, 190, 170, 190), { type: 'undo' });
    expect(state.boxes).toEqual(applyActions(...DRAW_BOX).boxes);
  });

  test('removes only the selected box', () => {
    const state = applyActions(...DRAW_BOX, ...createDrag(20, 120, 60, 150), { type: 'removeSelected' });
    expect(state.boxes).toEqual(applyActions(...DRAW_BOX).boxes);
  });
});

describe('zooming', () => {
  test('keeps the page point between the fingers in position', () => {
    const { viewport } = applyActions(...createPinch(116, 226, 4));
    expect(convertToPagePoint(viewport, { x: 116, y: 226 })).toEqual({
      x: expect.closeTo(0.25),
      y: expect.closeTo(0.55),
    });
  });

  test('does not go below the whole page', () => {
    expect(getPageFrame(applyActions(...createPinch(50, 150, 0.2)).viewport)).toEqual(
      matchRectangle(16, 116, 400, 200),
    );
  });

  test('centres on the selected box when the button is used', () => {
    const state = applyActions(...DRAW_BOX, { type: 'zoomBy', scaleChange: 4 });
    expect(getFirstBoxFrame(state)).toEqual(matchRectangle(16, 116, 400, 200));
  });

  test('lets one finger move the page as far as its corner', () => {
    const state = applyActions(...createPinch(216, 216, 4), { type: 'togglePanning' }, ...createDrag(0, 0, 2000, 2000));
    expect(getPageFrame(state.viewport)).toEqual(matchRectangle(16, 16, 1600, 800));
  });
});
