import { parseTrainNumber, parseTrainType, type Train } from '@tjt/core/model/train';
import sax from 'sax';
import { parseBoardTime } from './board-time.ts';
import type { Answer, BoardEvent, CodedMessage, StopRecord } from './records.ts';

/** The format nests seven elements deep. */
const DEEPEST_NESTING = 20;
/** The longest real paths have about 60 stations and 1,000 characters. */
const LONGEST_ATTRIBUTE = 4000;

type Attributes = Partial<Record<string, string>>;

interface Element {
  name: string;
  attributes: Attributes;
  children: Element[];
}

/** The root element. Entities can only be declared in a document type, so refusing that refuses them all. */
function parseXml(xml: string): Element | undefined {
  const document: Element = { name: '', attributes: {}, children: [] };
  const open = [document];
  const parser = sax.parser(true, { strictEntities: true });
  parser.onerror = () => {
    throw new Error('the answer is not well-formed XML');
  };
  parser.ondoctype = () => {
    throw new Error('the answer declares a document type or entities');
  };
  parser.onopentag = ({ name, attributes }) => {
    if (open.length > DEEPEST_NESTING) throw new Error('the answer is nested too deeply');
    if (Object.values(attributes).some(value => value.length > LONGEST_ATTRIBUTE)) {
      throw new Error('the answer has an overlong value');
    }
    const element = { name, attributes, children: [] };
    open.at(-1)!.children.push(element);
    open.push(element);
  };
  parser.onclosetag = () => void open.pop();
  parser.write(xml).close();
  return document.children.at(0);
}

function childOf(element: Element | undefined, name: string): Element | undefined {
  return element?.children.find(child => child.name === name);
}

/** Undefined unless the label is that of a long-distance train. */
function toTrain(label: Element | undefined): Train | undefined {
  const trainType = parseTrainType(label?.attributes.c ?? '');
  const trainNumber = parseTrainNumber(label?.attributes.n ?? '');
  return trainType && trainNumber ? { trainType, trainNumber } : undefined;
}

function toEvent(element: Element | undefined): BoardEvent | undefined {
  if (!element) return undefined;
  const { pt, pp, ppth, ps, hi, wings, tra, ct, cp, cpth, cs } = element.attributes;
  return {
    planned: {
      time: parseBoardTime(pt),
      platform: pp || undefined,
      path: ppth,
      isAdded: ps === 'a' || cs === 'a' || undefined,
      isHidden: hi === undefined ? undefined : hi === '1',
      wings: wings ? wings.split('|') : undefined,
      isTransition: tra ? true : undefined,
    },
    changed: { time: parseBoardTime(ct), platform: cp || undefined, path: cpth, isCancelled: (cs ?? ps) === 'c' },
  };
}

/** Each message once, although arrival and departure both repeat it. */
function toMessages(holders: (Element | undefined)[]): CodedMessage[] {
  const messages = new Map<string, CodedMessage>();
  for (const { name, attributes } of holders.flatMap(holder => holder?.children ?? [])) {
    const { t: type, c: code = '', ts, del } = attributes;
    const isUsable = name === 'm' && (type === 'd' || type === 'q') && /^\d+$/.test(code) && del !== '1';
    if (isUsable) messages.set(`${code} ${ts}`, { code: Number(code), sentAt: parseBoardTime(ts) ?? 0 });
  }
  return [...messages.values()];
}

function toRecord(stop: Element): StopRecord | null {
  const [id, runKey, start, index] = /^(-?\d+-(\d{10}))-(\d+)$/.exec(stop.attributes.id ?? '') ?? [];
  const runStart = parseBoardTime(start);
  const label = childOf(stop, 'tl');
  const train = toTrain(label);
  if (!id || runStart === undefined || (label && !train)) return null;

  const [arr, dep] = [childOf(stop, 'ar'), childOf(stop, 'dp')];
  return {
    id,
    runKey,
    runStart,
    index: Number(index),
    train,
    replaces: toTrain(childOf(childOf(stop, 'ref'), 'tl')),
    arr: toEvent(arr),
    dep: toEvent(dep),
    messages: toMessages([stop, arr, dep]),
  };
}

/** Reads a plan or a board's changes. Throws if the text is neither. */
export function parseAnswer(xml: string): Answer {
  const root = parseXml(xml);
  if (root?.name !== 'timetable') throw new Error('the answer is not a station board');
  const stops = root.children.filter(child => child.name === 's');
  // Without a copy, each short string would keep the whole answer in memory.
  return { records: structuredClone(stops.flatMap(stop => toRecord(stop) ?? [])), isEmpty: stops.length === 0 };
}
