import type { MaskBox } from '@/services/qualDocService';
import type { Point, Size } from '@/utils/geometry';
import {
  alignZoom,
  containsPoint,
  convertToCanvasRectangle,
  convertToPagePoint,
  FITTED_ZOOM,
  MIN_SCALE,
  moveBox,
  spanBox,
  type Rectangle,
  type Viewport,
} from './geometry';

const HANDLE_SIZE = 48;
/** In points. The handle lies mostly outside the box's corner, so that a finger on it does not cover the digits. */
const HANDLE_OVERLAP = 12;
/** In points. A thinner box counts as an accidental touch. */
const MIN_BOX_SIDE = 6;

/** `start` is the page point that the touch began on. */
type Drag =
  | { mode: 'pan' | 'pinch' | 'draw'; start: Point }
  | { mode: 'move' | 'resize'; start: Point; boxIndex: number; originalBox: MaskBox };

export interface EditorState {
  pageIndex: number;
  viewport: Viewport;
  /** Whether one finger moves the page instead of drawing. */
  isPanning: boolean;
  boxes: MaskBox[];
  /** The earlier values of `boxes`, oldest first. */
  history: MaskBox[][];
  selectedIndex: number | null;
  drag: Drag | null;
  /** The box that is being dragged. It replaces the selected box until the drag ends. */
  draft: MaskBox | null;
}

/** Points are in canvas space. */
export type EditorAction =
  | { type: 'resizeCanvas'; canvas: Size }
  | { type: 'showPage'; pageIndex: number; page: Size }
  | { type: 'startDrag' | 'updateDrag' | 'startPinch'; point: Point }
  | { type: 'updatePinch'; point: Point; scaleChange: number }
  | { type: 'zoomBy'; scaleChange: number }
  | { type: 'endDrag' | 'cancelDrag' | 'togglePanning' | 'removeSelected' | 'undo' };

export function createEditorState(pageIndex: number, page: Size): EditorState {
  return {
    pageIndex,
    viewport: { canvas: { width: 0, height: 0 }, page, zoom: FITTED_ZOOM },
    isPanning: false,
    boxes: [],
    history: [],
    selectedIndex: null,
    drag: null,
    draft: null,
  };
}

/** Returns the resize handle's touch area for a box, both in canvas space. */
export function getHandleFrame({ x, y, width, height }: Rectangle): Rectangle {
  return { x: x + width - HANDLE_OVERLAP, y: y + height - HANDLE_OVERLAP, width: HANDLE_SIZE, height: HANDLE_SIZE };
}

function startDrag(state: EditorState, point: Point): EditorState {
  const { viewport, boxes, pageIndex, selectedIndex } = state;
  const start = convertToPagePoint(viewport, point);
  if (state.isPanning) return { ...state, drag: { mode: 'pan', start } };

  const selectedBox = selectedIndex === null ? undefined : boxes[selectedIndex];
  const handleFrame = selectedBox && getHandleFrame(convertToCanvasRectangle(viewport, selectedBox));
  if (selectedIndex !== null && handleFrame && containsPoint(handleFrame, point)) {
    return { ...state, drag: { mode: 'resize', start, boxIndex: selectedIndex, originalBox: selectedBox } };
  }

  const boxIndex = boxes.findIndex((box) => box.pageIndex === pageIndex && containsPoint(box, start));
  const originalBox = boxes[boxIndex];
  if (!originalBox) return { ...state, selectedIndex: null, drag: { mode: 'draw', start } };
  return { ...state, selectedIndex: boxIndex, drag: { mode: 'move', start, boxIndex, originalBox } };
}

function dragBox(drag: Drag, pagePoint: Point): Rectangle {
  if (!('originalBox' in drag)) return spanBox(drag.start, pagePoint);
  const box = drag.originalBox;
  const offset = { x: pagePoint.x - drag.start.x, y: pagePoint.y - drag.start.y };
  if (drag.mode === 'move') return moveBox(box, offset);
  return spanBox(box, { x: box.x + box.width + offset.x, y: box.y + box.height + offset.y });
}

function applyZoom(state: EditorState, scaleChange: number, pagePoint: Point, canvasPoint: Point): EditorState {
  const { viewport } = state;
  const zoom = alignZoom(viewport, viewport.zoom.scale * scaleChange, pagePoint, canvasPoint);
  return { ...state, viewport: { ...viewport, zoom }, isPanning: state.isPanning && zoom.scale > MIN_SCALE };
}

function updateDrag(state: EditorState, point: Point): EditorState {
  const { drag, viewport, pageIndex } = state;
  if (!drag || drag.mode === 'pinch') return state;
  if (drag.mode === 'pan') return applyZoom(state, 1, drag.start, point);
  return { ...state, draft: { ...dragBox(drag, convertToPagePoint(viewport, point)), pageIndex } };
}

function commitBoxes(state: EditorState, boxes: MaskBox[], selectedIndex: number | null): EditorState {
  return { ...state, boxes, selectedIndex, history: [...state.history, state.boxes] };
}

function endDrag(state: EditorState): EditorState {
  const { drag, draft, boxes, viewport } = state;
  const idleState = { ...state, drag: null, draft: null };
  if (!drag || !draft) return idleState;
  const { width, height } = convertToCanvasRectangle(viewport, draft);
  if (drag.mode !== 'move' && Math.min(width, height) < MIN_BOX_SIDE) return idleState;
  if (!('boxIndex' in drag)) return commitBoxes(idleState, [...boxes, draft], boxes.length);
  const changedBoxes = boxes.map((box, index) => (index === drag.boxIndex ? draft : box));
  return commitBoxes(idleState, changedBoxes, drag.boxIndex);
}

/** Centres on the selected box, so that it can be adjusted at the new scale. */
function zoomBy(state: EditorState, scaleChange: number): EditorState {
  const { canvas, zoom } = state.viewport;
  const box = state.selectedIndex === null ? undefined : state.boxes[state.selectedIndex];
  const focus = box ? { x: box.x + box.width / 2, y: box.y + box.height / 2 } : zoom.center;
  return applyZoom(state, scaleChange, focus, { x: canvas.width / 2, y: canvas.height / 2 });
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  const { viewport, drag, boxes, history } = state;
  switch (action.type) {
    case 'resizeCanvas':
      return { ...state, viewport: { ...viewport, canvas: action.canvas } };
    case 'showPage': {
      const pageViewport = { ...viewport, page: action.page, zoom: FITTED_ZOOM };
      return { ...state, pageIndex: action.pageIndex, viewport: pageViewport, isPanning: false, selectedIndex: null };
    }
    case 'startDrag':
      return startDrag(state, action.point);
    case 'updateDrag':
      return updateDrag(state, action.point);
    case 'endDrag':
      return drag?.mode === 'pinch' ? state : endDrag(state);
    case 'cancelDrag':
      return drag?.mode === 'pinch' ? state : { ...state, drag: null, draft: null };
    case 'startPinch':
      return { ...state, draft: null, drag: { mode: 'pinch', start: convertToPagePoint(viewport, action.point) } };
    case 'updatePinch':
      return drag?.mode === 'pinch' ? applyZoom(state, action.scaleChange, drag.start, action.point) : state;
    case 'zoomBy':
      return zoomBy(state, action.scaleChange);
    case 'togglePanning':
      return { ...state, isPanning: !state.isPanning };
    case 'removeSelected': {
      const remainingBoxes = boxes.filter((_box, index) => index !== state.selectedIndex);
      return commitBoxes(state, remainingBoxes, null);
    }
    case 'undo':
      return { ...state, boxes: history.at(-1) ?? boxes, history: history.slice(0, -1), selectedIndex: null };
  }
}
