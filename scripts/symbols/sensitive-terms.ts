import { splitWords } from "@/domain/symbols/search-words";

/** Each term is a regular expression for whole words, as splitWords writes them. */
function createTermPattern(termLines: string[]): RegExp {
  return new RegExp(`\\b(${termLines.join("|")})\\b`, "g");
}

const SENSITIVE_TERM_PATTERN = createTermPattern([
  // Sexual and anatomical
  "sex|sexual|sexually|sexuality|coitus|intercourse|make love|french kiss|intimate|unwanted|grope|orgasm",
  "masturbat\\w+|ejaculation|erection|sperm\\w*|semen|condom|vibrator|porn\\w*|prostitut\\w+|rape|naked|nude",
  "penis|foreskin|testicles|scrotum|\\w*vagina\\w*|vulva|clitoris|genitals?|anus|anal|breasts?|boobs|nipples?",
  "buttocks?|butt wash|tampon|hands? (in|out) (his |of )?pants|pants down|(fe)?male (chest|body)|chest woman",
  "fuck|cum|ass|shit|pimp|obscene|uterus|reproductive|speculum|curettage|abortion|^labor$|foley|rectal|enema",
  "private parts|front sweep|rear end|suppository|menstrual cup|suckle|^undressed$",
  // Violent
  "kill|killing|murder|suicide|self harm|self injury|stab|strangle|mutilation|torture|kidnap\\w*|abuse",
  "mistreatment|violence|aggression|attack|threaten|bully|bullying|fight|fighting|hit|hitting|beat|beating",
  "punch|punching|kick|kicking|slap|headbutt|bite|biting|pinch|scratch|pull (your )?hair|pull tail|shoot",
  "shooting|gun|pistol|rifle|shotgun|bomb|grenade|dagger|war|battle|concentration camp|middle finger",
  "uzi|machete|missile|strike (adult|teacher)|tail pull|underwater push",
]);

const HARMLESS_PHRASE_PATTERN = createTermPattern([
  "(chicken|turkey) breast|breast feeding|behavior unwanted|(heart|asthma|epileptic|epilepsy big) attack",
  "(hole|hand) punch|punch out|punching machine|(water|squirt|glue|silicone|paintball) (gun|pistol)|bomb shelter",
  "kick (ball|swimming|scooter)|penalty kick|(basket|goal|wall) shooting|shoot (a basket|baskets|an arrow)",
  "shooting star|beat egg|beating (carpet|heart)|(big|small) bite|bite nails|biting lip|fire fighting",
  "tug (of )?war|scratch that",
]);

/** Lists the sexual and violent terms in `keyword`. */
export function listSensitiveTerms(keyword: string): string[] {
  return splitWords(keyword).join(" ").replace(HARMLESS_PHRASE_PATTERN, "").match(SENSITIVE_TERM_PATTERN) ?? [];
}

export function hasSensitiveTerm(keyword: string): boolean {
  return listSensitiveTerms(keyword).length > 0;
}
