-- What the app stored at version 6 of its database. It stands for users' phones, so it is never edited.
BEGIN TRANSACTION;
CREATE TABLE assistant_exchanges (
  id TEXT PRIMARY KEY,
  request_text TEXT NOT NULL,
  reply_text TEXT,
  reply_audio_uri TEXT,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'answered', 'failed')),
  setback TEXT,
  created_at INTEGER NOT NULL
, order_json TEXT);
INSERT INTO "assistant_exchanges" VALUES('8593ba6e-5dcd-4a25-9886-c9c7a8e077b2','Tell me a joke','The baker’s apprentice has been told that he has a lot to prove.',NULL,'answered',NULL,1799394595513,NULL);
INSERT INTO "assistant_exchanges" VALUES('69e58484-5938-429d-88ec-ed272f0be76f','remind me in 2 hours to take my tablets','Set. A reminder in 2 hours: take my tablets.',NULL,'answered',NULL,1799394620933,NULL);
INSERT INTO "assistant_exchanges" VALUES('8a537a84-e8b2-4295-b7e5-d3fcf5e79e89','floor lamp on','Done. Floor lamp on.',NULL,'answered',NULL,1799394622577,'{"commands":[{"endpointId":"floor-lamp","action":"power","value":true}],"linkedAt":1799394595051}');
CREATE TABLE chat_messages (
  position INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  body TEXT NOT NULL,
  from_user INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
  unread INTEGER NOT NULL,
  created_at INTEGER NOT NULL
);
INSERT INTO "chat_messages" VALUES(1,'81d0b392-3486-4502-9fda-488975c142f9','How do I slow the scan?',1,'sent',0,1799394597775);
INSERT INTO "chat_messages" VALUES(2,'echo-81d0b392-3486-4502-9fda-488975c142f9','You wrote: How do I slow the scan?',0,'sent',0,1799394598105);
CREATE TABLE device_values (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
);
INSERT INTO "device_values" VALUES('setupDraft','null');
INSERT INTO "device_values" VALUES('firstHint','false');
INSERT INTO "device_values" VALUES('entitlement','{"status":"lifetime","expiresAt":null}');
INSERT INTO "device_values" VALUES('linkStart','{"code":"MVTF-SZTR","verificationUrl":"http://127.0.0.1:39875/link","verificationUrlComplete":"http://127.0.0.1:39875/link?code=MVTF-SZTR","expiresIn":600,"pollInterval":2}');
INSERT INTO "device_values" VALUES('assistantLink','{"status":"linked","hasHome":true,"linkedAt":1799394595051}');
INSERT INTO "device_values" VALUES('collectionTurns','{"en joke":1}');
INSERT INTO "device_values" VALUES('supportSince','"2027-01-08T07:49:58.105Z"');
INSERT INTO "device_values" VALUES('homeChoices','{"ticks":[{"endpointId":"good-night","name":"Good night"}],"linkedAt":1799394595051}');
INSERT INTO "device_values" VALUES('renderers','[{"endpointId":"upnp:uuid:TVLivingroom","label":"[TV] Living room","kind":"tv","location":"http://192.168.1.41:8200/dmr/about","rendering":{"type":"urn:schemas-upnp-org:service:RenderingControl:1","url":"http://192.168.1.41:8200/dmr/control/RenderingControl","descriptionUrl":"http://192.168.1.41:8200/RenderingControl.xml"},"transport":{"type":"urn:schemas-upnp-org:service:AVTransport:1","url":"http://192.168.1.41:8200/dmr/control/AVTransport","descriptionUrl":"http://192.168.1.41:8200/AVTransport.xml"},"maxVolume":100}]');
INSERT INTO "device_values" VALUES('reminders','[{"id":"aca30adc-ccc4-4d34-b104-0633f5437da2","note":"take my tablets","afterMs":7200000,"dueAt":1799401820961}]');
INSERT INTO "device_values" VALUES('fieldDrafts','{"support":"","note":"hi"}');
INSERT INTO "device_values" VALUES('draft','{"finished":false,"softSpace":true,"inWord":false,"text":"I want ","caret":7,"spans":[{"start":0,"end":1,"tileId":"starter:start:I"},{"start":2,"end":6,"tileId":"starter:start:want"}],"sentence":{"start":0,"lead":"","words":[{"text":"I","wordClass":"person","tileId":"starter:start:I"},{"text":"want","wordClass":"action","tileId":"starter:start:want"}]}}');
INSERT INTO "device_values" VALUES('undimmedBrightness','1');
INSERT INTO "device_values" VALUES('localDevices','{"devices":[{"endpointId":"upnp:uuid:TVLivingroom","name":"TV","room":"","kind":"tv","capabilities":["volume","mute","play"],"state":{"available":true,"mute":false,"play":true,"volume":25}}],"homeSubnets":["2130706433/32"]}');
INSERT INTO "device_values" VALUES('call','{"id":"9d6d7e3f-0c7d-4fe3-93c1-83dcded53923","startedAt":1799394964066}');
INSERT INTO "device_values" VALUES('resting','true');
INSERT INTO "device_values" VALUES('skill','{"squaredMiss":{"value":1,"weight":5},"pressMs":{"value":0,"weight":0},"squaredPressMs":{"value":0,"weight":0},"words":{"value":0,"weight":0},"squaredWords":{"value":0,"weight":0},"readMs":{"value":0,"weight":0},"wordsByReadMs":{"value":0,"weight":0},"undone":{"value":0,"weight":20},"touchesMs":[0,0]}');
CREATE TABLE devices (
  endpoint_id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  room TEXT NOT NULL,
  kind TEXT NOT NULL,
  capabilities TEXT NOT NULL,
  state TEXT NOT NULL,
  last_sync_at INTEGER NOT NULL
, other_names TEXT NOT NULL DEFAULT '{}');
INSERT INTO "devices" VALUES('bed','Bed','Bedroom','bed','["raise_head","lower_head","raise_feet","lower_feet","stop"]','{"available":true,"head":20,"feet":0,"moving":false}',1799394595179,'{}');
INSERT INTO "devices" VALUES('bedside-light','Bedside light','Bedroom','light','["power","brightness","colour"]','{"available":true,"power":false,"brightness":60,"colour":"warm_white","colours":["warm_white","white","cool_white","red","orange","yellow","green","turquoise","blue","purple","pink"]}',1799394595179,'{}');
INSERT INTO "devices" VALUES('blind','Blind','Bedroom','blind','["open","position","key"]','{"available":true,"keys":["stop"],"open":true,"position":70}',1799394595179,'{}');
INSERT INTO "devices" VALUES('fan','Fan','Bedroom','fan','["power","oscillate","speed"]','{"available":true,"power":false,"oscillate":false,"speed":50}',1799394595179,'{}');
INSERT INTO "devices" VALUES('good-night','Good night','Bedroom','scene','["run"]','{"available":true}',1799394595179,'{}');
INSERT INTO "devices" VALUES('thermostat','Thermostat','Bedroom','thermostat','["temperature"]','{"available":true,"temperature":20,"roomTemperature":19.5,"temperatureRange":{"min":16,"max":26,"step":0.5}}',1799394595179,'{}');
INSERT INTO "devices" VALUES('kitchen-light','Kitchen light','Kitchen','light','["power"]','{"available":true,"power":true}',1799394595179,'{}');
INSERT INTO "devices" VALUES('radio','Radio','Kitchen','speaker','["power","mute","play","volume","key","search"]','{"available":true,"power":true,"mute":false,"play":false,"volume":30,"keys":["previous","next"]}',1799394595179,'{}');
INSERT INTO "devices" VALUES('floor-lamp','Floor lamp','Living room','light','["power","brightness"]','{"available":true,"power":true,"brightness":80}',1799394622797,'{}');
INSERT INTO "devices" VALUES('socket','Socket','Living room','other','["power"]','{"available":true,"power":false}',1799394595179,'{}');
INSERT INTO "devices" VALUES('tv','TV','Living room','tv','["power","mute","volume","source","key","channel"]','{"available":true,"power":true,"mute":false,"volume":20,"source":"Live TV","sources":["Live TV","Films","Photos"],"keys":["up","down","left","right","ok","back","home","channel_up","channel_down","volume_up","volume_down","play","pause","previous","next"]}',1799394595179,'{}');
INSERT INTO "devices" VALUES('call-carer','Call carer','','script','["run"]','{"available":true}',1799394595179,'{}');
INSERT INTO "devices" VALUES('porch-lantern','Porch lantern','','light','["power"]','{"available":false,"power":false}',1799394595179,'{}');
CREATE TABLE learned_messages (
  language TEXT NOT NULL,
  words TEXT NOT NULL,
  text TEXT NOT NULL,
  count INTEGER NOT NULL,
  last_used_at INTEGER NOT NULL,
  PRIMARY KEY (language, words)
);
INSERT INTO "learned_messages" VALUES('en','i want rooibos','I want rooibos',1,1799394562106);
INSERT INTO "learned_messages" VALUES('en','hi niamh','hi Niamh',1,1799394564243);
CREATE TABLE ngrams (
  id TEXT NOT NULL DEFAULT (lower(printf('%s-%s-4%.3s-a%.3s-%s', hex(randomblob(4)), hex(randomblob(2)),
    hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))),
  language TEXT NOT NULL,
  context TEXT NOT NULL,
  next TEXT NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (language, context, next)
) WITHOUT ROWID;
INSERT INTO "ngrams" VALUES('84055a21-ad75-4dd9-ad97-7e1da502b41c','en','.','hi',1);
INSERT INTO "ngrams" VALUES('a423cf11-d271-4716-a43e-9bf416c2aa6f','en','.','i',1);
INSERT INTO "ngrams" VALUES('33b0ab7b-f595-4d9e-a561-bb4bac1a8cd7','en','. hi','niamh',1);
INSERT INTO "ngrams" VALUES('00fe7713-519e-4702-aaa1-e14c1fe46ee2','en','. i','want',1);
INSERT INTO "ngrams" VALUES('6a55cc81-6fd3-4849-a9b2-4449ee15a3e0','en','hi','niamh',1);
INSERT INTO "ngrams" VALUES('f6ed91d6-8d82-47df-a8b1-b31a595cb4f7','en','i','want',1);
INSERT INTO "ngrams" VALUES('3c09a5b6-38dc-4009-af86-ab823ed6b0b4','en','i want','rooibos',1);
INSERT INTO "ngrams" VALUES('a1e888fe-9534-41f0-a588-b7837272b5a1','en','want','rooibos',1);
CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  text TEXT NOT NULL,
  bookmark INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER
);
INSERT INTO "notes" VALUES('37b0fca9-0996-4e7c-a8da-ac8ab45f37d5','Clinic','The mask leaks. Could we try another?',16,1799394600729,NULL);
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
INSERT INTO "phrases" VALUES('f35f8d8b-4f3e-4c38-9e2f-5df8161899cd','Hello 👋','hi Niamh','Family',0,NULL,1799394566128,1799394566128,NULL);
INSERT INTO "phrases" VALUES('82790605-081f-49ca-b158-6ba76ebda6c6','I want rooibos','I want rooibos','Needs',0,NULL,1799394562715,1799394562715,NULL);
INSERT INTO "phrases" VALUES('2dfe5bfa-1d33-4f2f-af6e-b50eee67c99a','Turn the radio off.','Turn the radio off.','',0,NULL,1799394568126,1799394568126,1799394569483);
INSERT INTO "phrases" VALUES('81018efa-63ff-4f0d-a985-7fa00607bd66','Sleep tight','Sleep tight','Recordings',0,NULL,1799394609872,1799394609872,NULL);
CREATE TABLE profile (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  id TEXT NOT NULL,
  settings TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
INSERT INTO "profile" VALUES(1,'1b032362-fda8-47fe-9046-6b027fb09352','{"language":"en","theme":"dark","accessMethod":"switch","selectGesture":"smile","pointerSource":"nose","dwellMs":1100,"pointerGain":1.1,"horizontalGain":1.1,"verticalGain":1.1,"smoothing":0.35,"blinkThreshold":0.55,"smileThreshold":0.65,"shortestBlinkMs":200,"cursorSize":24,"repeatEveryKey":true,"eyeZones":6,"offerZones":false,"eyeSounds":false,"switchSource":"keys","switchCount":2,"advanceKey":"Digit1","selectKey":"Digit3","scanMs":1100,"shortestPressMs":50,"switchRepeatMs":100,"firstItemPauseMs":250,"spokenCues":true,"secondCueVoice":true,"cueVoiceId":"alto","cueVolume":0.6,"scanEachTile":true,"swipeDistance":50,"touchHoldMs":100,"touchSelectsOnRelease":true,"touchRepeatMs":100,"voiceId":"tenor","voicesByLanguage":{"es":"brisa"},"rate":1.1,"pitch":1.1,"speakInCalls":true,"volume":0.8,"brightness":0.8,"ownSpeed":{"dwellMs":800,"scanMs":1200},"batteryAloud":false,"callLamp":"bedside-light","activeKeyboard":"symbols","largeKeys":true,"symbolSize":"large","longRows":true,"sayEachSymbol":true,"simpleTiles":0,"simpleControls":["message"],"hiddenControls":["save"],"wordStage":4,"grammar":false,"speaksAsFemale":true,"fasterTyping":true,"fewerSuggestions":true,"traceWords":true,"learningPaused":true,"showFacesAway":true,"favouriteAction":"load","room":"Bedroom","starredDevices":["good-night"],"replyRoute":"silent","town":{"latitude":45.75,"longitude":4.85,"name":"Lyon","area":"France"},"temperatureUnit":"fahrenheit","adultTexts":true,"homeAgentTells":true}',1799394559220);
CREATE TABLE queued_commands (
  id TEXT PRIMARY KEY,
  command TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
INSERT INTO "queued_commands" VALUES('d3f97e1f-f765-4188-a6eb-9aebcd3e45ac','{"endpointId":"bedside-light","action":"power","value":true}',1799394961847);
CREATE TABLE quick_phrases (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  shown_as TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER
);
INSERT INTO "quick_phrases" VALUES('thanks','Ta very much','reply',1799394606212,NULL);
CREATE TABLE recordings (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  file TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER
);
INSERT INTO "recordings" VALUES('73f3e2ff-a5ed-4546-bf85-4723704a28f9','Sleep tight','audio/f0ab1e5d0f941b735ba7942c7422c236.wav',1799394609872,NULL);
CREATE TABLE symbol_pages (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  row_count INTEGER NOT NULL,
  column_count INTEGER NOT NULL,
  opens_first INTEGER NOT NULL,
  follows_language INTEGER NOT NULL,
  deleted_at INTEGER,
  deleted_with TEXT
, updated_at INTEGER NOT NULL DEFAULT 0);
INSERT INTO "symbol_pages" VALUES('c2e045b8-d7e3-4449-8c88-0a71012d4211','Cousins',4,12,0,0,NULL,NULL,0);
INSERT INTO "symbol_pages" VALUES('board-68b4eb05a1167058-0','Garden',1,1,0,0,NULL,NULL,0);
INSERT INTO "symbol_pages" VALUES('starter:clothes','Clothes',4,12,0,1,1799394591821,NULL,0);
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
, updated_at INTEGER NOT NULL DEFAULT 0);
INSERT INTO "symbol_tiles" VALUES('starter:people:Mum','starter:people',0,'Mam','Mam','photo:photos/6d174b20-ef10-427c-a0e9-1a4f8e87841e.jpg','person',NULL,NULL,0,0,NULL,1799394574870);
INSERT INTO "symbol_tiles" VALUES('starter:people:Dad','starter:start',24,'Dad','Dad','emoji:1F468','person',NULL,NULL,0,1,NULL,1799394577068);
INSERT INTO "symbol_tiles" VALUES('starter:start:it','starter:people',12,'it','it','drawing:it','person',NULL,NULL,0,1,NULL,1799394577068);
INSERT INTO "symbol_tiles" VALUES('starter:food:water','starter:food',1,'water','water','emoji:1F4A7','thing',NULL,NULL,1,1,NULL,1799394579202);
INSERT INTO "symbol_tiles" VALUES('starter:food:milk','starter:food',25,'milk','milk','emoji:1F95B','thing',NULL,NULL,0,1,1799394580762,0);
INSERT INTO "symbol_tiles" VALUES('starter:food:juice','starter:food',13,'juice','juice','emoji:1F9C3','thing',NULL,NULL,0,1,1799394582320,0);
INSERT INTO "symbol_tiles" VALUES('6007983a-3d67-4388-9da5-df203375609b','starter:food',13,'lassi','lassi',NULL,'thing',NULL,NULL,0,0,NULL,0);
INSERT INTO "symbol_tiles" VALUES('link:c2e045b8-d7e3-4449-8c88-0a71012d4211','starter:topics',37,'Cousins','','drawing:topics','little','c2e045b8-d7e3-4449-8c88-0a71012d4211',NULL,0,0,NULL,1799394585509);
INSERT INTO "symbol_tiles" VALUES('starter:topics:School','starter:topics',34,'School','','emoji:1F392','thing','starter:school',NULL,0,1,NULL,1799394585509);
INSERT INTO "symbol_tiles" VALUES('d1a88060-92eb-4044-b8e5-4f40a809c449','c2e045b8-d7e3-4449-8c88-0a71012d4211',13,'Pip','I miss Pip','photo:photos/1cd954ef-4ab3-4c32-a5f8-46039983a55e.jpg','thing',NULL,NULL,0,0,NULL,1799394588769);
INSERT INTO "symbol_tiles" VALUES('board-68b4eb05a1167058-0-0','board-68b4eb05a1167058-0',0,'rake','Pass me the rake',NULL,'little',NULL,NULL,0,0,NULL,0);
INSERT INTO "symbol_tiles" VALUES('link:board-68b4eb05a1167058-0','starter:topics',46,'Garden','','emoji:1F3E1','little','board-68b4eb05a1167058-0',NULL,0,0,NULL,0);
CREATE TABLE utterances (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  spoken_at INTEGER NOT NULL,
  was_offline INTEGER NOT NULL
);
INSERT INTO "utterances" VALUES('4b20f5c1-e924-4aff-94f2-f65994c509c3','I want rooibos',1799394562106,0);
INSERT INTO "utterances" VALUES('48efa232-d81d-4e8d-8674-8240ced87f65','hi Niamh',1799394564243,0);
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
INSERT INTO "vocab_words" VALUES('58ab8f17-3af1-4a23-a914-198724d76c92','learned','en','i','i',NULL,1,1799394562106,NULL);
INSERT INTO "vocab_words" VALUES('f7b8a898-3b9b-48d5-ab84-0cb72762fee3','learned','en','want','want',NULL,1,1799394562106,NULL);
INSERT INTO "vocab_words" VALUES('e03e218d-fe3f-4647-aef9-f2ceb0874291','learned','en','rooibos','rooibos',NULL,1,1799394562106,NULL);
INSERT INTO "vocab_words" VALUES('f0d98d9c-3820-4542-a712-ace92153f270','learned','en','hi','hi',NULL,1,1799394564243,NULL);
INSERT INTO "vocab_words" VALUES('51b29d7e-a1f5-4f21-a335-d2fabdc32660','learned','en','Niamh','niamh',NULL,1,1799394564243,NULL);
INSERT INTO "vocab_words" VALUES('cccae7f8-8266-4d25-ac46-09727fd44478','custom','','Zorblat','zorblat',NULL,0,NULL,NULL);
INSERT INTO "vocab_words" VALUES('bf09e253-bbbb-4ccb-aed1-5a39d3903426','custom','','Niamh','niamh','neev',0,NULL,NULL);
CREATE INDEX chat_messages_queued ON chat_messages (position) WHERE status = 'queued';
CREATE INDEX chat_messages_unread ON chat_messages (position) WHERE unread = 1;
CREATE INDEX learned_messages_by_time ON learned_messages (language, last_used_at);
CREATE INDEX utterances_by_time ON utterances (spoken_at);
CREATE UNIQUE INDEX vocab_words_once ON vocab_words (language, lower_case)
  WHERE deleted_at IS NULL;
COMMIT;
PRAGMA user_version = 6;
