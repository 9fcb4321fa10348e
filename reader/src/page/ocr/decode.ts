export interface Character {
  text: string;
  /** Its place along the picture. */
  x: number;
  confidence: number;
  /** How likely a space stands before it. */
  spaceBefore: number;
}

type Decoder = (likelihoods: Float32Array, placeOf: (step: number) => number) => Character[];

const PRINTED = /^[!-~äöüÄÖÜßéèà€§•×]$/;
/** What the model often says for a character, and what counts as that one where only it is allowed. */
const LOOKALIKES: Record<string, string> = {
  ...{ '。': '.', '、': ',', '—': '-', 一: '-', '×': 'x', β: 'ß', '●': '•', '·': '.' },
  ...{ l: '1', I: '1', i: '1', '|': '1', O: '0', o: '0', S: '5', Z: '2', z: '2', '0': 'O', '1': 'I' },
};

/** Reads the recogniser's answers as these characters. Its Chinese ones only lower the confidence. */
export function decoderFor(alphabet: string[], characters?: string): Decoder {
  const isAllowed = (text = ''): boolean =>
    text.length === 1 && (characters?.includes(text) ?? PRINTED.test(text));
  const outputs = new Map<string, number[]>();
  alphabet.slice(1, -1).forEach((said, index) => {
    const otherCase = said === said.toUpperCase() ? said.toLowerCase() : said.toUpperCase();
    const text = [said, said.normalize('NFKC'), LOOKALIKES[said], otherCase].find(isAllowed);
    if (text) outputs.set(text, [...(outputs.get(text) ?? []), index + 1]);
  });
  const choices = [...outputs].map(([text, indexes]) => ({ text, indexes }));

  return (likelihoods, placeOf) => {
    const found: Character[] = [];
    let [previous, spaceBefore] = ['', 0];
    for (let at = 0, step = 0; at < likelihoods.length; at += alphabet.length, step++) {
      const space = likelihoods[at + alphabet.length - 1]!;
      const nothing = likelihoods[at]! + space;
      let [text, confidence] = ['', Math.max(nothing, 0.05)];
      for (const choice of nothing < 0.5 ? choices : []) {
        let sum = 0;
        for (const index of choice.indexes) sum += likelihoods[at + index]!;
        if (sum > confidence) [text, confidence] = [choice.text, sum];
      }
      if (!text) spaceBefore = Math.max(spaceBefore, space);
      else if (text === previous) found.at(-1)!.confidence = Math.max(found.at(-1)!.confidence, confidence);
      else {
        found.push({ text, x: placeOf(step), confidence, spaceBefore });
        spaceBefore = 0;
      }
      previous = text;
    }
    return found;
  };
}
