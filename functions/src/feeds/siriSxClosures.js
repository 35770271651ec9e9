// The feed's Condition is always "unknown", so only the words tell a closed stop from a diversion.

const STOP = String.raw`(?:stops?|stands?|stances?|bays?|bus station|interchange)`;
const SHUT = String.raw`(?:closed|close(?= (?:from|for|on|until|between))|suspended|removed|unavailable|out of (?:use|action|service)|not (?:be )?in use)`;
// Words after which "closed" describes something else: "use the stop on Mill Lane while the road is closed".
const NEW_SUBJECT = String.raw`\b(?:while|whilst|because|as|when|where|due|since|but|although|if|open|served|not|no longer)\b`;

const CLOSURE_WORDINGS = [
  String.raw`(?<!\b(?:will|to|no|not|can|no bus) )\b${STOP}\b(?:(?!${NEW_SUBJECT}).){0,100}?\b${SHUT}\b`,
  String.raw`(?<!\bno (?:bus )?)\b${STOP} (?:closures?|suspensions?)\b`,
  String.raw`\b(?:closure of|suspension of|closed|suspended) (?:the )?(?:bus |tram )?${STOP}\b(?! (?:are|is|will|remains?)\b)`,
  String.raw`(?:\bunable to|\bnot|n['’]t|\bcannot|\bno longer) (?:be )?(?:able to )?(?:serve|served|service|serving|call|calling|stop|stopping)\b`,
  String.raw`\b(?:omits?|omitted|omitting|miss(?:es|ing)? (?:out|(?:the |these |this )?${STOP}))\b`,
].map((wording) => new RegExp(wording, 'i'));

const REOPENED = /\b(?:re-?opened|back in use|now open)\b/i;

/** Whether the text says that buses leave their route, or that part of it is shut. */
export const saysRouteIsCut = (text) =>
  /\b(?:diver[ts]|clos(?:ed|ure)|curtail|terminat)/i.test(text);

/** Whether the text says that a stop is closed or will not be served. */
export const saysStopIsClosed = (text) =>
  text
    .split(/(?<!\bSt)[.;!]\s|\n/)
    .some(
      (sentence) =>
        !REOPENED.test(sentence) && CLOSURE_WORDINGS.some((wording) => wording.test(sentence)),
    );
