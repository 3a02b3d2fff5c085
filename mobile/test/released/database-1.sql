-- What version 1 of the app stored. It stands for users' phones, so it is never edited.
BEGIN TRANSACTION;
CREATE TABLE assistant_exchanges (
  id TEXT PRIMARY KEY,
  request_text TEXT NOT NULL,
  reply_text TEXT,
  reply_audio_uri TEXT,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'answered', 'failed')),
  setback TEXT,
  created_at INTEGER NOT NULL
);
INSERT INTO "assistant_exchanges" VALUES('asked-1','What is the weather?','Now: sunny, 18°C.',NULL,'answered',NULL,1767225600000);
CREATE TABLE chat_messages (
  position INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  body TEXT NOT NULL,
  from_user INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
  unread INTEGER NOT NULL,
  created_at INTEGER NOT NULL
);
INSERT INTO "chat_messages" VALUES(1,'chat-1','How do I slow the scan?',1,'sent',0,1767225600000);
INSERT INTO "chat_messages" VALUES(2,'chat-2','In Settings, under Switch.',0,'sent',1,1767225660000);
CREATE TABLE device_values (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
);
INSERT INTO "device_values" VALUES('assistantLink','{"status":"linked","hasHome":true,"linkedAt":1767225600000}');
INSERT INTO "device_values" VALUES('draft','{"text":"I want ","caret":7,"finished":false}');
INSERT INTO "device_values" VALUES('relayAddress','"https://relay.example.org"');
INSERT INTO "device_values" VALUES('entitlement','{"status":"lifetime","expiresAt":null}');
INSERT INTO "device_values" VALUES('supportSince','"2026-01-01T00:01:00.000Z"');
CREATE TABLE devices (
  endpoint_id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  room TEXT NOT NULL,
  kind TEXT NOT NULL,
  capabilities TEXT NOT NULL,
  state TEXT NOT NULL,
  last_sync_at INTEGER NOT NULL
);
INSERT INTO "devices" VALUES('bed','Bed','Bedroom','bed','["raise_head","lower_head","raise_feet","lower_feet","stop"]','{"available":true,"head":20,"feet":0,"moving":false}',1767225600000);
INSERT INTO "devices" VALUES('bedside-light','Bedside light','Bedroom','light','["power","brightness"]','{"available":true,"power":false,"brightness":60}',1767225600000);
CREATE TABLE learned_messages (
  language TEXT NOT NULL,
  words TEXT NOT NULL,
  text TEXT NOT NULL,
  count INTEGER NOT NULL,
  last_used_at INTEGER NOT NULL,
  PRIMARY KEY (language, words)
);
INSERT INTO "learned_messages" VALUES('en','i want rooibos','I want rooibos',4,1767225600000);
CREATE TABLE ngrams (
  id TEXT NOT NULL DEFAULT (lower(printf('%s-%s-4%.3s-a%.3s-%s', hex(randomblob(4)), hex(randomblob(2)),
    hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))),
  language TEXT NOT NULL,
  context TEXT NOT NULL,
  next TEXT NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (language, context, next)
) WITHOUT ROWID;
INSERT INTO "ngrams" VALUES('f24ab664-8765-4255-aeca-216f0c14d55c','en','want','rooibos',4);
CREATE TABLE phrases (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  text TEXT NOT NULL,
  category TEXT NOT NULL,
  use_count INTEGER NOT NULL DEFAULT 0,
  last_used_at INTEGER,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER
);
INSERT INTO "phrases" VALUES('fcd58605-bf20-4e71-9f10-6ced52e8fa69','Water','I need water','Needs',0,NULL,1799360999048,1799360999048,NULL);
INSERT INTO "phrases" VALUES('a5305d52-405c-4cdd-87cc-1d03757408b3','Night','Good night, Zoë 🌙','',0,NULL,1799360999052,1799360999052,NULL);
CREATE TABLE profile (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  id TEXT NOT NULL,
  settings TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
INSERT INTO "profile" VALUES(1,'25cadef0-c991-4bcc-8606-4681523a618f','{"language":"en","theme":"automatic","accessMethod":"switch","selectGesture":"dwell","pointerSource":"head","dwellMs":1000,"pointerGain":1,"horizontalGain":1,"verticalGain":1,"smoothing":0.3,"blinkThreshold":0.5,"smileThreshold":0.6,"shortestBlinkMs":150,"cursorSize":20,"repeatEveryKey":false,"switchSource":"keys","switchCount":2,"advanceKey":"Space","selectKey":"Enter","scanMs":2500,"shortestPressMs":0,"firstItemPauseMs":0,"spokenCues":false,"swipeDistance":40,"touchHoldMs":0,"touchSelectsOnRelease":false,"touchRepeatMs":0,"voiceId":null,"rate":0.8,"pitch":1,"activeKeyboard":"qwerty","largeKeys":false,"symbolSize":"medium","sayEachSymbol":false,"fasterTyping":false,"learningPaused":false,"favouriteAction":"speak","replyRoute":"speaker"}',1799360999042);
CREATE TABLE queued_commands (
  id TEXT PRIMARY KEY,
  command TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
INSERT INTO "queued_commands" VALUES('command-1','{"endpointId":"bedside-light","action":"power","value":true}',1767225600000);
CREATE TABLE symbol_pages (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  row_count INTEGER NOT NULL,
  column_count INTEGER NOT NULL,
  opens_first INTEGER NOT NULL,
  follows_language INTEGER NOT NULL,
  deleted_at INTEGER,
  deleted_with TEXT
);
INSERT INTO "symbol_pages" VALUES('family','Family',4,12,0,0,NULL,NULL);
CREATE TABLE symbol_tiles (
  id TEXT PRIMARY KEY,
  page_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  label TEXT NOT NULL,
  spoken_text TEXT NOT NULL,
  picture TEXT,
  word_class TEXT NOT NULL,
  opens_page_id TEXT,
  action TEXT,
  hidden INTEGER NOT NULL,
  follows_language INTEGER NOT NULL,
  deleted_at INTEGER
);
INSERT INTO "symbol_tiles" VALUES('starter:start:I','starter:start',0,'Sam','I','drawing:i','person',NULL,NULL,0,0,NULL);
INSERT INTO "symbol_tiles" VALUES('starter:start:you','starter:start',12,'you','you','drawing:you','person',NULL,NULL,0,1,1799360999064);
INSERT INTO "symbol_tiles" VALUES('Cousin 0','family',0,'Cousin 0','Cousin 0','photo:photos/cousin-0.jpg','little',NULL,NULL,0,0,NULL);
INSERT INTO "symbol_tiles" VALUES('Cousin 1','family',2,'Cousin 1','Cousin 1','photo:photos/cousin-1.jpg','little',NULL,NULL,0,0,NULL);
INSERT INTO "symbol_tiles" VALUES('link:family','starter:topics',4,'Family','','drawing:topics','little','family',NULL,0,0,NULL);
CREATE TABLE utterances (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  spoken_at INTEGER NOT NULL,
  was_offline INTEGER NOT NULL
);
INSERT INTO "utterances" VALUES('said-1','I want rooibos',1767225600000,1);
CREATE TABLE vocab_words (
  id TEXT PRIMARY KEY DEFAULT (lower(printf('%s-%s-4%.3s-a%.3s-%s', hex(randomblob(4)), hex(randomblob(2)),
    hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))),
  source TEXT NOT NULL CHECK (source IN ('custom', 'learned')),
  -- Empty for a custom word, which belongs to every language.
  language TEXT NOT NULL CHECK ((language = '') = (source = 'custom')),
  word TEXT NOT NULL,
  lower_case TEXT NOT NULL,
  say_as TEXT,
  frequency INTEGER NOT NULL DEFAULT 0,
  last_used_at INTEGER,
  deleted_at INTEGER
);
INSERT INTO "vocab_words" VALUES('c05dc6e2-fbf5-449b-adcb-b618abc9c346','custom','','Siobhán','siobhán','shiv awn',0,NULL,NULL);
INSERT INTO "vocab_words" VALUES('47c42ae4-5846-4b5d-ac1a-c45995b59de2','learned','en','rooibos','rooibos',NULL,4,1767225600000,NULL);
CREATE INDEX utterances_by_time ON utterances (spoken_at);
CREATE UNIQUE INDEX vocab_words_once ON vocab_words (language, lower_case)
  WHERE deleted_at IS NULL;
CREATE INDEX learned_messages_by_time ON learned_messages (language, last_used_at);
CREATE INDEX chat_messages_queued ON chat_messages (position) WHERE status = 'queued';
CREATE INDEX chat_messages_unread ON chat_messages (position) WHERE unread = 1;
COMMIT;
PRAGMA user_version = 1;
