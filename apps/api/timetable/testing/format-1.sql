-- A timetable file as release 0.1.0 wrote it, of the invented PLATFORM_FEED.
PRAGMA user_version = 1;
BEGIN TRANSACTION;
CREATE TABLE feed_stops (
      feed INTEGER NOT NULL, stop_id TEXT NOT NULL, station INTEGER NOT NULL, platform TEXT, parent_id TEXT,
      PRIMARY KEY (feed, stop_id)
    ) WITHOUT ROWID;
INSERT INTO "feed_stops" VALUES(0,'F',0,NULL,NULL);
INSERT INTO "feed_stops" VALUES(0,'K',2,NULL,NULL);
INSERT INTO "feed_stops" VALUES(0,'M',1,NULL,NULL);
INSERT INTO "feed_stops" VALUES(0,'M4',1,'4','M');
INSERT INTO "feed_stops" VALUES(0,'M5',1,'5','M');
INSERT INTO "feed_stops" VALUES(0,'M?',1,NULL,'M');
INSERT INTO "feed_stops" VALUES(0,'O',3,NULL,NULL);
CREATE TABLE feed_trips (
      trip INTEGER PRIMARY KEY, feed INTEGER NOT NULL, trip_id TEXT NOT NULL, route_id TEXT NOT NULL,
      stop_ids TEXT NOT NULL, stop_sequences TEXT NOT NULL,
      passed_stop_ids TEXT NOT NULL -- in no order: border points and the like
    );
INSERT INTO "feed_trips" VALUES(1,0,'t','r','["F","M4","K","O"]','[10,20,30,50]','["G"]');
CREATE TABLE feeds (id INTEGER PRIMARY KEY, credit TEXT NOT NULL);
INSERT INTO "feeds" VALUES(0,'Test Rail');
CREATE TABLE stations (
      id INTEGER PRIMARY KEY, eva TEXT NOT NULL, name TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL
    );
INSERT INTO "stations" VALUES(0,'8000105','Frankfurt(Main)Hbf',50.1071,8.6638);
INSERT INTO "stations" VALUES(1,'8000244','Mannheim Hbf',49.4794,8.4689);
INSERT INTO "stations" VALUES(2,'8000191','Karlsruhe Hbf',48.9935,8.4022);
INSERT INTO "stations" VALUES(3,'8000290','Offenburg',48.4765,7.9467);
CREATE TABLE stop_pairs (from_station INTEGER NOT NULL, to_station INTEGER NOT NULL, minutes REAL NOT NULL);
INSERT INTO "stop_pairs" VALUES(0,1,38.0);
INSERT INTO "stop_pairs" VALUES(1,2,24.0);
INSERT INTO "stop_pairs" VALUES(2,3,28.0);
CREATE TABLE trips (
      id INTEGER PRIMARY KEY,
      number TEXT NOT NULL,
      types TEXT NOT NULL,       -- "ICE", or all that it may be: "IC,EC"
      fingerprint TEXT NOT NULL, -- of its stations and times; part of a run's id
      calendar TEXT NOT NULL,    -- JSON: Calendar
      calls TEXT NOT NULL        -- JSON: StoredCall[]
    );
INSERT INTO "trips" VALUES(1,'71','ICE','d22283119be4','{"weekly":[{"from":21915,"to":22279,"weekdays":127}],"added":[],"removed":[]}','[[0,36000,36000,null],[1,38280,38460,"4"],[2,39900,40020,null],[3,41700,41700,null]]');
CREATE INDEX trips_by_number ON trips (number);
COMMIT;
