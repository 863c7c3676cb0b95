BEGIN TRANSACTION;
CREATE TABLE alembic_version (
	version_num VARCHAR(32) NOT NULL, 
	CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num)
);
INSERT INTO "alembic_version" VALUES('0006');
CREATE TABLE alert (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	pupil_id CHAR(32) NOT NULL, 
	kind VARCHAR(32) NOT NULL, 
	state VARCHAR(32) NOT NULL, 
	created_at DATETIME NOT NULL, 
	opened_date DATE NOT NULL, 
	absence_count INTEGER NOT NULL, 
	count_unit VARCHAR(32) NOT NULL, 
	window_days INTEGER NOT NULL, 
	attendance_rate NUMERIC(4, 1), 
	next_follow_up_date DATE, 
	acknowledged_at DATETIME, 
	resolved_at DATETIME, 
	resolved_by CHAR(32), 
	resolution_reason VARCHAR(32), 
	CONSTRAINT pk_alert PRIMARY KEY (id), 
	CONSTRAINT fk_alert_school_id_pupil_id FOREIGN KEY(school_id, pupil_id) REFERENCES pupil (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_alert_school_id_resolved_by FOREIGN KEY(school_id, resolved_by) REFERENCES member (school_id, id), 
	CONSTRAINT fk_alert_school_id FOREIGN KEY(school_id) REFERENCES school (id), 
	CONSTRAINT uq_alert_school_id_id UNIQUE (school_id, id)
);
INSERT INTO "alert" VALUES('a8948c893b614676a6bb7dbd2d1c9af0','922766581e2741c08a6a63ec24ede6a4','57ee05cde00942c7bebff20686734721','repeated_absence','acknowledged','2027-02-18 10:04:00.000000','2027-02-18',3,'lesson',14,0,'2027-03-01','2027-02-18 10:04:00.000000',NULL,NULL,NULL);
INSERT INTO "alert" VALUES('f3aed0b6c7ac44919ef88334e647cb8f','922766581e2741c08a6a63ec24ede6a4','c7a2ea20b2f14c94ae05319acb5c7427','repeated_absence','open','2027-02-25 10:04:00.000000','2027-02-25',3,'lesson',14,25,NULL,NULL,NULL,NULL,NULL);
INSERT INTO "alert" VALUES('8f2c6ec8cc4149a3ae3a2b7fdfe01893','922766581e2741c08a6a63ec24ede6a4','ec66a78795e741d1b731af10506bf2ef','repeated_absence','open','2027-02-25 10:04:00.000000','2027-02-25',3,'lesson',14,25,NULL,NULL,NULL,NULL,NULL);
CREATE TABLE alert_note (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	alert_id CHAR(32) NOT NULL, 
	author_member_id CHAR(32), 
	created_at DATETIME NOT NULL, 
	text VARCHAR, 
	action VARCHAR(32), 
	cause VARCHAR(32), 
	next_follow_up_date DATE, 
	CONSTRAINT pk_alert_note PRIMARY KEY (id), 
	CONSTRAINT fk_alert_note_school_id_alert_id FOREIGN KEY(school_id, alert_id) REFERENCES alert (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_alert_note_school_id_author_member_id FOREIGN KEY(school_id, author_member_id) REFERENCES member (school_id, id), 
	CONSTRAINT fk_alert_note_school_id FOREIGN KEY(school_id) REFERENCES school (id)
);
INSERT INTO "alert_note" VALUES('88daf4016b4043efa54b0c4e010c4759','922766581e2741c08a6a63ec24ede6a4','a8948c893b614676a6bb7dbd2d1c9af0','923a736994e34f919a61dbe22e44158b','2027-02-18 10:04:00.000000','Travaille au marché.','call','work','2027-03-01');
CREATE TABLE alert_notification (
	alert_id CHAR(32) NOT NULL, 
	notification_id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	CONSTRAINT pk_alert_notification PRIMARY KEY (alert_id, notification_id), 
	CONSTRAINT fk_alert_notification_school_id_alert_id FOREIGN KEY(school_id, alert_id) REFERENCES alert (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_alert_notification_school_id_notification_id FOREIGN KEY(school_id, notification_id) REFERENCES notification (school_id, id) ON DELETE CASCADE
);
INSERT INTO "alert_notification" VALUES('a8948c893b614676a6bb7dbd2d1c9af0','d4c28c2e7c26447f8316909e3bbbe9ea','922766581e2741c08a6a63ec24ede6a4');
INSERT INTO "alert_notification" VALUES('a8948c893b614676a6bb7dbd2d1c9af0','482c9cbc43434cc5aeae05cf96d0cc5f','922766581e2741c08a6a63ec24ede6a4');
INSERT INTO "alert_notification" VALUES('f3aed0b6c7ac44919ef88334e647cb8f','64e50cad66234a04a5e7e4236472f1a3','922766581e2741c08a6a63ec24ede6a4');
INSERT INTO "alert_notification" VALUES('f3aed0b6c7ac44919ef88334e647cb8f','66836886a2604d0bbb45145c1a81682c','922766581e2741c08a6a63ec24ede6a4');
INSERT INTO "alert_notification" VALUES('8f2c6ec8cc4149a3ae3a2b7fdfe01893','fc132d0d113d417db0cbc97d0fef7928','922766581e2741c08a6a63ec24ede6a4');
INSERT INTO "alert_notification" VALUES('8f2c6ec8cc4149a3ae3a2b7fdfe01893','1c2442f9298c43a5b0ccec313571810a','922766581e2741c08a6a63ec24ede6a4');
CREATE TABLE attendance_day (
	pupil_id CHAR(32) NOT NULL, 
	date DATE NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	record_count INTEGER NOT NULL, 
	absent_count INTEGER NOT NULL, 
	unexcused_count INTEGER NOT NULL, 
	late_count INTEGER NOT NULL, 
	CONSTRAINT pk_attendance_day PRIMARY KEY (pupil_id, date), 
	CONSTRAINT fk_attendance_day_school_id_pupil_id FOREIGN KEY(school_id, pupil_id) REFERENCES pupil (school_id, id) ON DELETE CASCADE
)
 WITHOUT ROWID

;
INSERT INTO "attendance_day" VALUES('57ee05cde00942c7bebff20686734721','2027-02-15','922766581e2741c08a6a63ec24ede6a4',1,1,1,0);
INSERT INTO "attendance_day" VALUES('57ee05cde00942c7bebff20686734721','2027-02-16','922766581e2741c08a6a63ec24ede6a4',1,1,1,0);
INSERT INTO "attendance_day" VALUES('57ee05cde00942c7bebff20686734721','2027-02-18','922766581e2741c08a6a63ec24ede6a4',1,1,1,0);
INSERT INTO "attendance_day" VALUES('57ee05cde00942c7bebff20686734721','2027-02-25','922766581e2741c08a6a63ec24ede6a4',1,0,0,0);
INSERT INTO "attendance_day" VALUES('6bf46c697d2c4f82aeeacbe226e87555','2027-02-15','922766581e2741c08a6a63ec24ede6a4',1,0,0,1);
INSERT INTO "attendance_day" VALUES('6bf46c697d2c4f82aeeacbe226e87555','2027-02-16','922766581e2741c08a6a63ec24ede6a4',1,0,0,0);
INSERT INTO "attendance_day" VALUES('6bf46c697d2c4f82aeeacbe226e87555','2027-02-18','922766581e2741c08a6a63ec24ede6a4',1,0,0,0);
INSERT INTO "attendance_day" VALUES('830e07bc1e394f1092bd4acefaecbd38','2027-02-15','922766581e2741c08a6a63ec24ede6a4',1,1,0,0);
INSERT INTO "attendance_day" VALUES('830e07bc1e394f1092bd4acefaecbd38','2027-02-16','922766581e2741c08a6a63ec24ede6a4',1,0,0,0);
INSERT INTO "attendance_day" VALUES('830e07bc1e394f1092bd4acefaecbd38','2027-02-18','922766581e2741c08a6a63ec24ede6a4',1,0,0,0);
INSERT INTO "attendance_day" VALUES('c7a2ea20b2f14c94ae05319acb5c7427','2027-02-15','922766581e2741c08a6a63ec24ede6a4',1,0,0,0);
INSERT INTO "attendance_day" VALUES('c7a2ea20b2f14c94ae05319acb5c7427','2027-02-16','922766581e2741c08a6a63ec24ede6a4',1,1,1,0);
INSERT INTO "attendance_day" VALUES('c7a2ea20b2f14c94ae05319acb5c7427','2027-02-18','922766581e2741c08a6a63ec24ede6a4',1,1,1,0);
INSERT INTO "attendance_day" VALUES('c7a2ea20b2f14c94ae05319acb5c7427','2027-02-25','922766581e2741c08a6a63ec24ede6a4',1,1,1,0);
INSERT INTO "attendance_day" VALUES('ec66a78795e741d1b731af10506bf2ef','2027-02-15','922766581e2741c08a6a63ec24ede6a4',1,1,1,0);
INSERT INTO "attendance_day" VALUES('ec66a78795e741d1b731af10506bf2ef','2027-02-16','922766581e2741c08a6a63ec24ede6a4',1,1,1,0);
INSERT INTO "attendance_day" VALUES('ec66a78795e741d1b731af10506bf2ef','2027-02-18','922766581e2741c08a6a63ec24ede6a4',1,0,0,0);
INSERT INTO "attendance_day" VALUES('ec66a78795e741d1b731af10506bf2ef','2027-02-25','922766581e2741c08a6a63ec24ede6a4',1,1,1,0);
CREATE TABLE attendance_record (
	class_id CHAR(32) NOT NULL, 
	date DATE NOT NULL, 
	slot_id CHAR(32) NOT NULL, 
	pupil_id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	status VARCHAR(32) NOT NULL, 
	excused BOOLEAN NOT NULL, 
	id CHAR(32) NOT NULL, 
	taken_by CHAR(32) NOT NULL, 
	client_id CHAR(32) NOT NULL, 
	synced_at DATETIME NOT NULL, 
	CONSTRAINT pk_attendance_record PRIMARY KEY (class_id, date, slot_id, pupil_id), 
	CONSTRAINT fk_attendance_record_pupil_id_class_id_school_id FOREIGN KEY(pupil_id, class_id, school_id) REFERENCES recorded_class (pupil_id, class_id, school_id) ON DELETE CASCADE, 
	CONSTRAINT fk_attendance_record_school_id_class_id_date_slot_id FOREIGN KEY(school_id, class_id, date, slot_id) REFERENCES roll (school_id, class_id, date, slot_id)
)
 WITHOUT ROWID

;
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-15','5affb22976314992b0ce583505c6af07','57ee05cde00942c7bebff20686734721','922766581e2741c08a6a63ec24ede6a4','absent',0,'29cd18f32394389563a77ae7ef5a4cef','ca02135e92b143f28ede0d7ac3baea9e','65dc9f503f634f83bd0561e6211c70cf','2027-02-15 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-15','5affb22976314992b0ce583505c6af07','6bf46c697d2c4f82aeeacbe226e87555','922766581e2741c08a6a63ec24ede6a4','late',0,'3123bb64f4b75c943dfb818c988034ac','ca02135e92b143f28ede0d7ac3baea9e','65dc9f503f634f83bd0561e6211c70cf','2027-02-15 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-15','5affb22976314992b0ce583505c6af07','830e07bc1e394f1092bd4acefaecbd38','922766581e2741c08a6a63ec24ede6a4','absent',1,'a6cc4699b58e572f381968be81f55071','ca02135e92b143f28ede0d7ac3baea9e','65dc9f503f634f83bd0561e6211c70cf','2027-02-15 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-15','5affb22976314992b0ce583505c6af07','c7a2ea20b2f14c94ae05319acb5c7427','922766581e2741c08a6a63ec24ede6a4','present',0,'19e80b193c51396f05a90ff216257484','ca02135e92b143f28ede0d7ac3baea9e','65dc9f503f634f83bd0561e6211c70cf','2027-02-15 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-15','5affb22976314992b0ce583505c6af07','ec66a78795e741d1b731af10506bf2ef','922766581e2741c08a6a63ec24ede6a4','absent',0,'990b9177b26f4aa7eb904561d5492905','ca02135e92b143f28ede0d7ac3baea9e','65dc9f503f634f83bd0561e6211c70cf','2027-02-15 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-16','7e62aa0a1df94d789c6539382b0537e6','57ee05cde00942c7bebff20686734721','922766581e2741c08a6a63ec24ede6a4','absent',0,'d5c1b453cb94153fc41aa19e29dee97c','ca02135e92b143f28ede0d7ac3baea9e','66d2287672fd4202aa96fb1a14a0f9e7','2027-02-16 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-16','7e62aa0a1df94d789c6539382b0537e6','6bf46c697d2c4f82aeeacbe226e87555','922766581e2741c08a6a63ec24ede6a4','present',0,'dfb76df67d7e1a69a032c63c453761b0','923a736994e34f919a61dbe22e44158b','8cdb305fdd2e4609ae36aab0d1bc52d9','2027-02-16 11:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-16','7e62aa0a1df94d789c6539382b0537e6','830e07bc1e394f1092bd4acefaecbd38','922766581e2741c08a6a63ec24ede6a4','present',0,'410e18d7ed93a1f084df92ea648e56d5','ca02135e92b143f28ede0d7ac3baea9e','66d2287672fd4202aa96fb1a14a0f9e7','2027-02-16 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-16','7e62aa0a1df94d789c6539382b0537e6','c7a2ea20b2f14c94ae05319acb5c7427','922766581e2741c08a6a63ec24ede6a4','absent',0,'d1d5c6c7a3512e6ea523ecde93acb695','ca02135e92b143f28ede0d7ac3baea9e','66d2287672fd4202aa96fb1a14a0f9e7','2027-02-16 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-16','7e62aa0a1df94d789c6539382b0537e6','ec66a78795e741d1b731af10506bf2ef','922766581e2741c08a6a63ec24ede6a4','absent',0,'5c921110e143653d41eb5975c0b38126','ca02135e92b143f28ede0d7ac3baea9e','66d2287672fd4202aa96fb1a14a0f9e7','2027-02-16 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-18','49952399c4aa4ac1b7dc76fb0f17a300','57ee05cde00942c7bebff20686734721','922766581e2741c08a6a63ec24ede6a4','absent',0,'be59ae3b39b37f1edf365c28462a68c9','ca02135e92b143f28ede0d7ac3baea9e','616499c9e25a4605aec6f0245bd86d40','2027-02-18 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-18','49952399c4aa4ac1b7dc76fb0f17a300','6bf46c697d2c4f82aeeacbe226e87555','922766581e2741c08a6a63ec24ede6a4','present',0,'2631c66cdc106ce9e05aef2686f446db','ca02135e92b143f28ede0d7ac3baea9e','616499c9e25a4605aec6f0245bd86d40','2027-02-18 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-18','49952399c4aa4ac1b7dc76fb0f17a300','830e07bc1e394f1092bd4acefaecbd38','922766581e2741c08a6a63ec24ede6a4','present',0,'a2fae33885e2bd5199750ed24715e0dc','ca02135e92b143f28ede0d7ac3baea9e','616499c9e25a4605aec6f0245bd86d40','2027-02-18 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-18','49952399c4aa4ac1b7dc76fb0f17a300','c7a2ea20b2f14c94ae05319acb5c7427','922766581e2741c08a6a63ec24ede6a4','absent',0,'1decdbcbd9e4e3ead96d0bcb693229b1','ca02135e92b143f28ede0d7ac3baea9e','616499c9e25a4605aec6f0245bd86d40','2027-02-18 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-18','49952399c4aa4ac1b7dc76fb0f17a300','ec66a78795e741d1b731af10506bf2ef','922766581e2741c08a6a63ec24ede6a4','present',0,'4c91b4a1cfc5b14664e1081ffa578e25','ca02135e92b143f28ede0d7ac3baea9e','616499c9e25a4605aec6f0245bd86d40','2027-02-18 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-25','49952399c4aa4ac1b7dc76fb0f17a300','57ee05cde00942c7bebff20686734721','922766581e2741c08a6a63ec24ede6a4','present',0,'a6d53855033f2b3e8c30ad6473ad5aea','ca02135e92b143f28ede0d7ac3baea9e','a7abe1c29e1a4ef4b341e07a83f73f16','2027-02-25 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-25','49952399c4aa4ac1b7dc76fb0f17a300','c7a2ea20b2f14c94ae05319acb5c7427','922766581e2741c08a6a63ec24ede6a4','absent',0,'b54cf5d42230acf3c78c38e7842d81f1','ca02135e92b143f28ede0d7ac3baea9e','a7abe1c29e1a4ef4b341e07a83f73f16','2027-02-25 10:04:00.000000');
INSERT INTO "attendance_record" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-25','49952399c4aa4ac1b7dc76fb0f17a300','ec66a78795e741d1b731af10506bf2ef','922766581e2741c08a6a63ec24ede6a4','absent',0,'7915039e719f7f7f8d86c76830e95b35','ca02135e92b143f28ede0d7ac3baea9e','a7abe1c29e1a4ef4b341e07a83f73f16','2027-02-25 10:04:00.000000');
CREATE TABLE class_day (
	class_id CHAR(32) NOT NULL, 
	date DATE NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	roll_count INTEGER NOT NULL, 
	absent_pupil_count INTEGER NOT NULL, 
	girls_record_count INTEGER NOT NULL, 
	girls_absent_count INTEGER NOT NULL, 
	boys_record_count INTEGER NOT NULL, 
	boys_absent_count INTEGER NOT NULL, 
	CONSTRAINT pk_class_day PRIMARY KEY (class_id, date), 
	CONSTRAINT fk_class_day_school_id_class_id FOREIGN KEY(school_id, class_id) REFERENCES class_group (school_id, id) ON DELETE CASCADE
)
 WITHOUT ROWID

;
INSERT INTO "class_day" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-15','922766581e2741c08a6a63ec24ede6a4',1,3,3,2,2,1);
INSERT INTO "class_day" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-16','922766581e2741c08a6a63ec24ede6a4',1,3,3,2,2,1);
INSERT INTO "class_day" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-18','922766581e2741c08a6a63ec24ede6a4',1,2,3,1,2,1);
INSERT INTO "class_day" VALUES('7f15052434b945df9e7769b10f4205b4','2027-02-25','922766581e2741c08a6a63ec24ede6a4',1,2,2,2,1,0);
CREATE TABLE class_group (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	name VARCHAR NOT NULL, 
	sort_key VARCHAR NOT NULL, 
	level VARCHAR NOT NULL, 
	year INTEGER NOT NULL, 
	archived BOOLEAN NOT NULL, 
	CONSTRAINT pk_class_group PRIMARY KEY (id), 
	CONSTRAINT fk_class_group_school_id FOREIGN KEY(school_id) REFERENCES school (id), 
	CONSTRAINT uq_class_group_school_id_id UNIQUE (school_id, id)
);
INSERT INTO "class_group" VALUES('7f15052434b945df9e7769b10f4205b4','922766581e2741c08a6a63ec24ede6a4','6e A','000007 a','6e',2026,0);
INSERT INTO "class_group" VALUES('c6f877186d76407e881ed162ae2eb154','922766581e2741c08a6a63ec24ede6a4','6e B','000007 b','6e',2026,0);
CREATE TABLE deletion_request (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	member_id CHAR(32) NOT NULL, 
	state VARCHAR(32) NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_deletion_request PRIMARY KEY (id), 
	CONSTRAINT fk_deletion_request_school_id_member_id FOREIGN KEY(school_id, member_id) REFERENCES member (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_deletion_request_school_id FOREIGN KEY(school_id) REFERENCES school (id), 
	CONSTRAINT uq_deletion_request_member_id UNIQUE (member_id)
);
INSERT INTO "deletion_request" VALUES('9a2ef80f58ee4571b4998d7c4093f6de','922766581e2741c08a6a63ec24ede6a4','7f26144b98284fcd99a54a7bb1fee08f','pending','2027-02-25 10:04:00.000000');
CREATE TABLE enrollment (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	pupil_id CHAR(32) NOT NULL, 
	class_id CHAR(32) NOT NULL, 
	start_date DATE, 
	end_date DATE, 
	exit_reason VARCHAR(32), 
	CONSTRAINT pk_enrollment PRIMARY KEY (id), 
	CONSTRAINT fk_enrollment_school_id_class_id FOREIGN KEY(school_id, class_id) REFERENCES class_group (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_enrollment_school_id_pupil_id FOREIGN KEY(school_id, pupil_id) REFERENCES pupil (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_enrollment_school_id FOREIGN KEY(school_id) REFERENCES school (id)
);
INSERT INTO "enrollment" VALUES('3f98e2774cbd47ad9c90a9587403e430','922766581e2741c08a6a63ec24ede6a4','ec66a78795e741d1b731af10506bf2ef','7f15052434b945df9e7769b10f4205b4',NULL,NULL,NULL);
INSERT INTO "enrollment" VALUES('4cdd2055930d4eaf94f4733f3e7d1bfb','922766581e2741c08a6a63ec24ede6a4','c7a2ea20b2f14c94ae05319acb5c7427','7f15052434b945df9e7769b10f4205b4',NULL,NULL,NULL);
INSERT INTO "enrollment" VALUES('9be4bcfc49b64a08b2e6cc3ababced20','922766581e2741c08a6a63ec24ede6a4','57ee05cde00942c7bebff20686734721','7f15052434b945df9e7769b10f4205b4',NULL,NULL,NULL);
INSERT INTO "enrollment" VALUES('5790f82ec1d34cffaa3af4d46b0a18e8','922766581e2741c08a6a63ec24ede6a4','830e07bc1e394f1092bd4acefaecbd38','7f15052434b945df9e7769b10f4205b4',NULL,'2027-02-19','dropout');
INSERT INTO "enrollment" VALUES('13deef86ab1041d0b646e1f40a097c97','922766581e2741c08a6a63ec24ede6a4','6bf46c697d2c4f82aeeacbe226e87555','7f15052434b945df9e7769b10f4205b4',NULL,'2027-02-19',NULL);
INSERT INTO "enrollment" VALUES('dbf4a8b2b0c4412da0203626f3fe39c0','922766581e2741c08a6a63ec24ede6a4','6bf46c697d2c4f82aeeacbe226e87555','c6f877186d76407e881ed162ae2eb154','2027-02-19',NULL,NULL);
CREATE TABLE excuse (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	pupil_id CHAR(32) NOT NULL, 
	start_date DATE NOT NULL, 
	end_date DATE NOT NULL, 
	slot_id CHAR(32), 
	note VARCHAR, 
	author_member_id CHAR(32), 
	state VARCHAR(32) NOT NULL, 
	created_at DATETIME NOT NULL, 
	CONSTRAINT pk_excuse PRIMARY KEY (id), 
	CONSTRAINT fk_excuse_school_id_author_member_id FOREIGN KEY(school_id, author_member_id) REFERENCES member (school_id, id), 
	CONSTRAINT fk_excuse_school_id_pupil_id FOREIGN KEY(school_id, pupil_id) REFERENCES pupil (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_excuse_school_id_slot_id FOREIGN KEY(school_id, slot_id) REFERENCES timetable_slot (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_excuse_school_id FOREIGN KEY(school_id) REFERENCES school (id)
);
INSERT INTO "excuse" VALUES('519088f590fb4d119c1caaf75e8766ed','922766581e2741c08a6a63ec24ede6a4','830e07bc1e394f1092bd4acefaecbd38','2027-02-15','2027-02-15',NULL,'Paludisme','923a736994e34f919a61dbe22e44158b','accepted','2027-02-18 10:04:00.000000');
INSERT INTO "excuse" VALUES('9d1de2a05d154a2fb2ee4e4519f9919c','922766581e2741c08a6a63ec24ede6a4','ec66a78795e741d1b731af10506bf2ef','2027-02-25','2027-02-26',NULL,'Elle est malade.','119a72d174c94f6a8c011cdd9474031b','pending','2027-02-25 10:04:00.000000');
CREATE TABLE invite (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	code VARCHAR NOT NULL, 
	role VARCHAR(32) NOT NULL, 
	member_id CHAR(32), 
	expires_at DATETIME NOT NULL, 
	used_at DATETIME, 
	used_by CHAR(32), 
	CONSTRAINT pk_invite PRIMARY KEY (id), 
	CONSTRAINT fk_invite_school_id_member_id FOREIGN KEY(school_id, member_id) REFERENCES member (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_invite_school_id FOREIGN KEY(school_id) REFERENCES school (id), 
	CONSTRAINT fk_invite_used_by FOREIGN KEY(used_by) REFERENCES user_account (id) ON DELETE SET NULL, 
	CONSTRAINT uq_invite_code UNIQUE (code)
);
INSERT INTO "invite" VALUES('451abd81f1d64ed697f5e837d70820fe','922766581e2741c08a6a63ec24ede6a4','GRSAE4','teacher','ca02135e92b143f28ede0d7ac3baea9e','2027-02-15 07:04:00.000000','2027-02-08 07:04:00.000000','36f675cc81e74ef5a8e25d940ed90475');
INSERT INTO "invite" VALUES('10a3d6b2aa05411ab2715945795e8229','922766581e2741c08a6a63ec24ede6a4','7AHFT3','official',NULL,'2027-02-15 07:04:00.000000','2027-02-08 07:04:00.000000','90c192cfd3ac44af8f21ddb66cad4a26');
INSERT INTO "invite" VALUES('ae658f33fe3b490b93f448b3a5aa3c81','922766581e2741c08a6a63ec24ede6a4','XZXSZE','parent','119a72d174c94f6a8c011cdd9474031b','2027-02-15 07:04:00.000000','2027-02-08 07:04:00.000000','0cb1e29c658c4a1495e60af593bd04cf');
INSERT INTO "invite" VALUES('a268aa872607479da050914a9d33a01c','922766581e2741c08a6a63ec24ede6a4','T7ZG3K','teacher','57124242505141cc917f9acae01f5057','2027-03-04 10:04:00.000000',NULL,NULL);
CREATE TABLE member (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	user_id CHAR(32), 
	role VARCHAR(32) NOT NULL, 
	display_name VARCHAR, 
	sort_key VARCHAR NOT NULL, 
	phone VARCHAR, 
	sms_enabled BOOLEAN NOT NULL, 
	active BOOLEAN NOT NULL, 
	CONSTRAINT pk_member PRIMARY KEY (id), 
	CONSTRAINT fk_member_school_id FOREIGN KEY(school_id) REFERENCES school (id), 
	CONSTRAINT fk_member_user_id FOREIGN KEY(user_id) REFERENCES user_account (id) ON DELETE SET NULL, 
	CONSTRAINT uq_member_school_id_id UNIQUE (school_id, id), 
	CONSTRAINT uq_member_user_id_school_id_role UNIQUE (user_id, school_id, role)
);
INSERT INTO "member" VALUES('923a736994e34f919a61dbe22e44158b','922766581e2741c08a6a63ec24ede6a4','6513270e269e4d37b2a74de452e6b438','admin','Abdou Sarr','abdou sarr',NULL,1,1);
INSERT INTO "member" VALUES('ca02135e92b143f28ede0d7ac3baea9e','922766581e2741c08a6a63ec24ede6a4','36f675cc81e74ef5a8e25d940ed90475','teacher','Mariama Ndiaye','mariama ndiaye',NULL,1,1);
INSERT INTO "member" VALUES('57124242505141cc917f9acae01f5057','922766581e2741c08a6a63ec24ede6a4',NULL,'teacher','Paul Mendy','paul mendy',NULL,1,1);
INSERT INTO "member" VALUES('7f26144b98284fcd99a54a7bb1fee08f','922766581e2741c08a6a63ec24ede6a4',NULL,'teacher','Binta Faye','binta faye',NULL,1,0);
INSERT INTO "member" VALUES('119a72d174c94f6a8c011cdd9474031b','922766581e2741c08a6a63ec24ede6a4','0cb1e29c658c4a1495e60af593bd04cf','parent','Khady Sow','khady sow','+221771234567',1,1);
INSERT INTO "member" VALUES('4f426dcbb3944b36bb2d420f0f88080b','922766581e2741c08a6a63ec24ede6a4','90c192cfd3ac44af8f21ddb66cad4a26','official','Rokhaya Thiam','rokhaya thiam',NULL,1,1);
INSERT INTO "member" VALUES('b774eb5248db40afb2158370d269a9a5','922766581e2741c08a6a63ec24ede6a4',NULL,'parent',NULL,'','+221775550001',1,1);
INSERT INTO "member" VALUES('58d5563dab2c431ea315128862c33a4f','922766581e2741c08a6a63ec24ede6a4',NULL,'parent',NULL,'','+221775550002',0,1);
CREATE TABLE notification (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	pupil_id CHAR(32) NOT NULL, 
	recipient_member_id CHAR(32) NOT NULL, 
	created_at DATETIME NOT NULL, 
	state VARCHAR(32) NOT NULL, 
	channel VARCHAR(32), 
	attempt_count INTEGER NOT NULL, 
	next_attempt_at DATETIME NOT NULL, 
	sent_at DATETIME, 
	not_sent_reason VARCHAR(32), 
	CONSTRAINT pk_notification PRIMARY KEY (id), 
	CONSTRAINT fk_notification_school_id_pupil_id FOREIGN KEY(school_id, pupil_id) REFERENCES pupil (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_notification_school_id_recipient_member_id FOREIGN KEY(school_id, recipient_member_id) REFERENCES member (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_notification_school_id FOREIGN KEY(school_id) REFERENCES school (id), 
	CONSTRAINT uq_notification_school_id_id UNIQUE (school_id, id)
);
INSERT INTO "notification" VALUES('d4c28c2e7c26447f8316909e3bbbe9ea','922766581e2741c08a6a63ec24ede6a4','57ee05cde00942c7bebff20686734721','923a736994e34f919a61dbe22e44158b','2027-02-18 10:04:00.000000','not_sent',NULL,0,'2027-02-18 10:04:00.000000',NULL,'no_contact');
INSERT INTO "notification" VALUES('482c9cbc43434cc5aeae05cf96d0cc5f','922766581e2741c08a6a63ec24ede6a4','57ee05cde00942c7bebff20686734721','58d5563dab2c431ea315128862c33a4f','2027-02-18 10:04:00.000000','not_sent',NULL,0,'2027-02-18 10:04:00.000000',NULL,'opted_out');
INSERT INTO "notification" VALUES('64e50cad66234a04a5e7e4236472f1a3','922766581e2741c08a6a63ec24ede6a4','c7a2ea20b2f14c94ae05319acb5c7427','923a736994e34f919a61dbe22e44158b','2027-02-25 10:04:00.000000','pending',NULL,0,'2027-02-25 10:04:00.000000',NULL,NULL);
INSERT INTO "notification" VALUES('66836886a2604d0bbb45145c1a81682c','922766581e2741c08a6a63ec24ede6a4','c7a2ea20b2f14c94ae05319acb5c7427','b774eb5248db40afb2158370d269a9a5','2027-02-25 10:04:00.000000','pending',NULL,0,'2027-02-25 10:04:00.000000',NULL,NULL);
INSERT INTO "notification" VALUES('fc132d0d113d417db0cbc97d0fef7928','922766581e2741c08a6a63ec24ede6a4','ec66a78795e741d1b731af10506bf2ef','923a736994e34f919a61dbe22e44158b','2027-02-25 10:04:00.000000','pending',NULL,0,'2027-02-25 10:04:00.000000',NULL,NULL);
INSERT INTO "notification" VALUES('1c2442f9298c43a5b0ccec313571810a','922766581e2741c08a6a63ec24ede6a4','ec66a78795e741d1b731af10506bf2ef','119a72d174c94f6a8c011cdd9474031b','2027-02-25 10:04:00.000000','pending',NULL,0,'2027-02-25 10:04:00.000000',NULL,NULL);
CREATE TABLE parent_link (
	parent_member_id CHAR(32) NOT NULL, 
	pupil_id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	CONSTRAINT pk_parent_link PRIMARY KEY (parent_member_id, pupil_id), 
	CONSTRAINT fk_parent_link_school_id_parent_member_id FOREIGN KEY(school_id, parent_member_id) REFERENCES member (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_parent_link_school_id_pupil_id FOREIGN KEY(school_id, pupil_id) REFERENCES pupil (school_id, id) ON DELETE CASCADE
);
INSERT INTO "parent_link" VALUES('119a72d174c94f6a8c011cdd9474031b','ec66a78795e741d1b731af10506bf2ef','922766581e2741c08a6a63ec24ede6a4');
INSERT INTO "parent_link" VALUES('b774eb5248db40afb2158370d269a9a5','c7a2ea20b2f14c94ae05319acb5c7427','922766581e2741c08a6a63ec24ede6a4');
INSERT INTO "parent_link" VALUES('58d5563dab2c431ea315128862c33a4f','57ee05cde00942c7bebff20686734721','922766581e2741c08a6a63ec24ede6a4');
CREATE TABLE pupil (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	first_name VARCHAR NOT NULL, 
	last_name VARCHAR NOT NULL, 
	sort_key VARCHAR NOT NULL, 
	gender VARCHAR(32) NOT NULL, 
	birth_date DATE NOT NULL, 
	parent_phone VARCHAR, 
	class_id CHAR(32) NOT NULL, 
	withdrawn BOOLEAN NOT NULL, 
	term_record_count INTEGER NOT NULL, 
	term_absent_count INTEGER NOT NULL, 
	window_record_count INTEGER NOT NULL, 
	window_absent_count INTEGER NOT NULL, 
	consecutive_absent_day_count INTEGER NOT NULL, has_unresolved_alert BOOLEAN DEFAULT 0 NOT NULL, term_day_count INTEGER DEFAULT '0' NOT NULL, window_unexcused_count INTEGER DEFAULT '0' NOT NULL, window_absent_day_count INTEGER DEFAULT '0' NOT NULL, 
	CONSTRAINT pk_pupil PRIMARY KEY (id), 
	CONSTRAINT fk_pupil_school_id_class_id FOREIGN KEY(school_id, class_id) REFERENCES class_group (school_id, id), 
	CONSTRAINT fk_pupil_school_id FOREIGN KEY(school_id) REFERENCES school (id), 
	CONSTRAINT uq_pupil_school_id_id UNIQUE (school_id, id)
);
INSERT INTO "pupil" VALUES('ec66a78795e741d1b731af10506bf2ef','922766581e2741c08a6a63ec24ede6a4','Fatou','Diallo','diallo fatou','F','2014-04-03','+221771234567','7f15052434b945df9e7769b10f4205b4',0,4,3,4,3,1,1,4,3,3);
INSERT INTO "pupil" VALUES('c7a2ea20b2f14c94ae05319acb5c7427','922766581e2741c08a6a63ec24ede6a4','Aïssatou','Ba','ba aissatou','F','2014-04-03','+221775550001','7f15052434b945df9e7769b10f4205b4',0,4,3,4,3,3,1,4,3,3);
INSERT INTO "pupil" VALUES('57ee05cde00942c7bebff20686734721','922766581e2741c08a6a63ec24ede6a4','Moussa','Diop','diop moussa','M','2014-04-03','+221775550002','7f15052434b945df9e7769b10f4205b4',0,4,3,4,3,0,1,4,3,3);
INSERT INTO "pupil" VALUES('830e07bc1e394f1092bd4acefaecbd38','922766581e2741c08a6a63ec24ede6a4','Khady','Cissé','cisse khady','F','2014-04-03',NULL,'7f15052434b945df9e7769b10f4205b4',1,3,1,3,1,0,0,3,0,0);
INSERT INTO "pupil" VALUES('6bf46c697d2c4f82aeeacbe226e87555','922766581e2741c08a6a63ec24ede6a4','Omar','N’Diaye','ndiaye omar','M','2014-04-03',NULL,'c6f877186d76407e881ed162ae2eb154',0,3,0,3,0,0,0,3,0,0);
CREATE TABLE recorded_class (
	pupil_id CHAR(32) NOT NULL, 
	class_id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	CONSTRAINT pk_recorded_class PRIMARY KEY (pupil_id, class_id, school_id), 
	CONSTRAINT fk_recorded_class_school_id_pupil_id FOREIGN KEY(school_id, pupil_id) REFERENCES pupil (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_recorded_class_school_id_class_id FOREIGN KEY(school_id, class_id) REFERENCES class_group (school_id, id) ON DELETE CASCADE
)
 WITHOUT ROWID

;
INSERT INTO "recorded_class" VALUES('57ee05cde00942c7bebff20686734721','7f15052434b945df9e7769b10f4205b4','922766581e2741c08a6a63ec24ede6a4');
INSERT INTO "recorded_class" VALUES('6bf46c697d2c4f82aeeacbe226e87555','7f15052434b945df9e7769b10f4205b4','922766581e2741c08a6a63ec24ede6a4');
INSERT INTO "recorded_class" VALUES('830e07bc1e394f1092bd4acefaecbd38','7f15052434b945df9e7769b10f4205b4','922766581e2741c08a6a63ec24ede6a4');
INSERT INTO "recorded_class" VALUES('c7a2ea20b2f14c94ae05319acb5c7427','7f15052434b945df9e7769b10f4205b4','922766581e2741c08a6a63ec24ede6a4');
INSERT INTO "recorded_class" VALUES('ec66a78795e741d1b731af10506bf2ef','7f15052434b945df9e7769b10f4205b4','922766581e2741c08a6a63ec24ede6a4');
CREATE TABLE roll (
	school_id CHAR(32) NOT NULL, 
	class_id CHAR(32) NOT NULL, 
	date DATE NOT NULL, 
	slot_id CHAR(32) NOT NULL, 
	revision INTEGER NOT NULL, 
	changed_at DATETIME, 
	girls_record_count INTEGER NOT NULL, 
	girls_absent_count INTEGER NOT NULL, 
	boys_record_count INTEGER NOT NULL, 
	boys_absent_count INTEGER NOT NULL, 
	CONSTRAINT pk_roll PRIMARY KEY (school_id, class_id, date, slot_id), 
	CONSTRAINT fk_roll_school_id_class_id FOREIGN KEY(school_id, class_id) REFERENCES class_group (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_roll_school_id_slot_id FOREIGN KEY(school_id, slot_id) REFERENCES timetable_slot (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT uq_roll_school_id_date_slot_id UNIQUE (school_id, date, slot_id)
)
 WITHOUT ROWID

;
INSERT INTO "roll" VALUES('922766581e2741c08a6a63ec24ede6a4','7f15052434b945df9e7769b10f4205b4','2027-02-15','5affb22976314992b0ce583505c6af07',1,'2027-02-15 10:04:00.000000',3,2,2,1);
INSERT INTO "roll" VALUES('922766581e2741c08a6a63ec24ede6a4','7f15052434b945df9e7769b10f4205b4','2027-02-16','7e62aa0a1df94d789c6539382b0537e6',2,'2027-02-16 11:04:00.000000',3,2,2,1);
INSERT INTO "roll" VALUES('922766581e2741c08a6a63ec24ede6a4','7f15052434b945df9e7769b10f4205b4','2027-02-18','49952399c4aa4ac1b7dc76fb0f17a300',1,'2027-02-18 10:04:00.000000',3,1,2,1);
INSERT INTO "roll" VALUES('922766581e2741c08a6a63ec24ede6a4','7f15052434b945df9e7769b10f4205b4','2027-02-25','49952399c4aa4ac1b7dc76fb0f17a300',1,'2027-02-25 10:04:00.000000',2,2,1,0);
CREATE TABLE roll_change (
	submission_id CHAR(32) NOT NULL, 
	pupil_id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	previous_status VARCHAR(32), 
	status VARCHAR(32) NOT NULL, 
	class_id CHAR(32) NOT NULL, 
	CONSTRAINT pk_roll_change PRIMARY KEY (submission_id, pupil_id), 
	CONSTRAINT fk_roll_change_pupil_id_class_id_school_id FOREIGN KEY(pupil_id, class_id, school_id) REFERENCES recorded_class (pupil_id, class_id, school_id) ON DELETE CASCADE, 
	CONSTRAINT fk_roll_change_school_id_submission_id FOREIGN KEY(school_id, submission_id) REFERENCES roll_submission (school_id, id) ON DELETE CASCADE
)
 WITHOUT ROWID

;
INSERT INTO "roll_change" VALUES('153e7c2a26a240bdbb1287fff52ddf5d','57ee05cde00942c7bebff20686734721','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('153e7c2a26a240bdbb1287fff52ddf5d','c7a2ea20b2f14c94ae05319acb5c7427','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('230d977ee22541598720771f8ca81811','57ee05cde00942c7bebff20686734721','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('230d977ee22541598720771f8ca81811','6bf46c697d2c4f82aeeacbe226e87555','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('230d977ee22541598720771f8ca81811','c7a2ea20b2f14c94ae05319acb5c7427','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('230d977ee22541598720771f8ca81811','ec66a78795e741d1b731af10506bf2ef','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('74e69a5d0dd24a65bd628881ad1b72db','c7a2ea20b2f14c94ae05319acb5c7427','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('74e69a5d0dd24a65bd628881ad1b72db','ec66a78795e741d1b731af10506bf2ef','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('7f1b103cdf1542b0aab477d26415479c','57ee05cde00942c7bebff20686734721','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('7f1b103cdf1542b0aab477d26415479c','6bf46c697d2c4f82aeeacbe226e87555','922766581e2741c08a6a63ec24ede6a4',NULL,'late','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('7f1b103cdf1542b0aab477d26415479c','830e07bc1e394f1092bd4acefaecbd38','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('7f1b103cdf1542b0aab477d26415479c','ec66a78795e741d1b731af10506bf2ef','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('895fd7b326b94c7f9118bb16000f49c8','57ee05cde00942c7bebff20686734721','922766581e2741c08a6a63ec24ede6a4',NULL,'present','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('895fd7b326b94c7f9118bb16000f49c8','6bf46c697d2c4f82aeeacbe226e87555','922766581e2741c08a6a63ec24ede6a4',NULL,'present','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('895fd7b326b94c7f9118bb16000f49c8','830e07bc1e394f1092bd4acefaecbd38','922766581e2741c08a6a63ec24ede6a4',NULL,'present','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('895fd7b326b94c7f9118bb16000f49c8','c7a2ea20b2f14c94ae05319acb5c7427','922766581e2741c08a6a63ec24ede6a4',NULL,'present','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('895fd7b326b94c7f9118bb16000f49c8','ec66a78795e741d1b731af10506bf2ef','922766581e2741c08a6a63ec24ede6a4',NULL,'absent','7f15052434b945df9e7769b10f4205b4');
INSERT INTO "roll_change" VALUES('fc891b4a6a504f4db4d66a3a47469a4d','6bf46c697d2c4f82aeeacbe226e87555','922766581e2741c08a6a63ec24ede6a4','absent','present','7f15052434b945df9e7769b10f4205b4');
CREATE TABLE roll_submission (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	client_id CHAR(32) NOT NULL, 
	slot_id CHAR(32) NOT NULL, 
	date DATE NOT NULL, 
	author_member_id CHAR(32), 
	created_at DATETIME NOT NULL, 
	sequence_number INTEGER NOT NULL, 
	record_count INTEGER NOT NULL, 
	outcome VARCHAR(32) NOT NULL, 
	revision INTEGER, 
	approval_reason VARCHAR(32), 
	decided_by CHAR(32), 
	decided_at DATETIME, 
	CONSTRAINT pk_roll_submission PRIMARY KEY (id), 
	CONSTRAINT fk_roll_submission_school_id_author_member_id FOREIGN KEY(school_id, author_member_id) REFERENCES member (school_id, id), 
	CONSTRAINT fk_roll_submission_school_id_decided_by FOREIGN KEY(school_id, decided_by) REFERENCES member (school_id, id), 
	CONSTRAINT fk_roll_submission_school_id_slot_id FOREIGN KEY(school_id, slot_id) REFERENCES timetable_slot (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_roll_submission_school_id FOREIGN KEY(school_id) REFERENCES school (id), 
	CONSTRAINT uq_roll_submission_school_id_client_id UNIQUE (school_id, client_id), 
	CONSTRAINT uq_roll_submission_school_id_id UNIQUE (school_id, id)
);
INSERT INTO "roll_submission" VALUES('7f1b103cdf1542b0aab477d26415479c','922766581e2741c08a6a63ec24ede6a4','65dc9f503f634f83bd0561e6211c70cf','5affb22976314992b0ce583505c6af07','2027-02-15','ca02135e92b143f28ede0d7ac3baea9e','2027-02-15 10:04:00.000000',1,5,'applied',1,NULL,NULL,NULL);
INSERT INTO "roll_submission" VALUES('230d977ee22541598720771f8ca81811','922766581e2741c08a6a63ec24ede6a4','66d2287672fd4202aa96fb1a14a0f9e7','7e62aa0a1df94d789c6539382b0537e6','2027-02-16','ca02135e92b143f28ede0d7ac3baea9e','2027-02-16 10:04:00.000000',1,5,'applied',1,NULL,NULL,NULL);
INSERT INTO "roll_submission" VALUES('fc891b4a6a504f4db4d66a3a47469a4d','922766581e2741c08a6a63ec24ede6a4','8cdb305fdd2e4609ae36aab0d1bc52d9','7e62aa0a1df94d789c6539382b0537e6','2027-02-16','923a736994e34f919a61dbe22e44158b','2027-02-16 11:04:00.000000',2,5,'applied',2,NULL,NULL,NULL);
INSERT INTO "roll_submission" VALUES('153e7c2a26a240bdbb1287fff52ddf5d','922766581e2741c08a6a63ec24ede6a4','616499c9e25a4605aec6f0245bd86d40','49952399c4aa4ac1b7dc76fb0f17a300','2027-02-18','ca02135e92b143f28ede0d7ac3baea9e','2027-02-18 10:04:00.000000',1,5,'applied',1,NULL,NULL,NULL);
INSERT INTO "roll_submission" VALUES('74e69a5d0dd24a65bd628881ad1b72db','922766581e2741c08a6a63ec24ede6a4','a7abe1c29e1a4ef4b341e07a83f73f16','49952399c4aa4ac1b7dc76fb0f17a300','2027-02-25','ca02135e92b143f28ede0d7ac3baea9e','2027-02-25 10:04:00.000000',1,3,'applied',1,NULL,NULL,NULL);
INSERT INTO "roll_submission" VALUES('895fd7b326b94c7f9118bb16000f49c8','922766581e2741c08a6a63ec24ede6a4','1a358ca00d75485d99c94309570dc195','5affb22976314992b0ce583505c6af07','2027-02-08','ca02135e92b143f28ede0d7ac3baea9e','2027-02-25 10:04:00.000000',1,5,'pending_approval',NULL,'late',NULL,NULL);
CREATE TABLE school (
	id CHAR(32) NOT NULL, 
	name VARCHAR NOT NULL, 
	country VARCHAR NOT NULL, 
	city VARCHAR NOT NULL, 
	timezone VARCHAR NOT NULL, 
	language VARCHAR(32) NOT NULL, 
	alert_absences INTEGER NOT NULL, 
	alert_window_days INTEGER NOT NULL, 
	alert_count_unit VARCHAR(32) NOT NULL, 
	risk_rate_pct INTEGER NOT NULL, 
	gap_flag_pts INTEGER NOT NULL, 
	figures_date DATE NOT NULL, 
	term_start DATE NOT NULL, 
	term_end DATE NOT NULL, 
	CONSTRAINT pk_school PRIMARY KEY (id)
);
INSERT INTO "school" VALUES('922766581e2741c08a6a63ec24ede6a4','Collège Baobab','SN','Thiès','Africa/Dakar','fr',3,14,'lesson',85,5,'2027-02-25','2027-01-04','2027-03-27');
CREATE TABLE school_closure (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	name VARCHAR NOT NULL, 
	start_date DATE NOT NULL, 
	end_date DATE NOT NULL, 
	CONSTRAINT pk_school_closure PRIMARY KEY (id), 
	CONSTRAINT fk_school_closure_school_id FOREIGN KEY(school_id) REFERENCES school (id)
);
INSERT INTO "school_closure" VALUES('907a70c310124037b64ce4228c38fb29','922766581e2741c08a6a63ec24ede6a4','Korité','2027-03-09','2027-03-10');
CREATE TABLE sign_in_code (
	email VARCHAR NOT NULL, 
	code_hash VARCHAR NOT NULL, 
	expires_at DATETIME NOT NULL, 
	attempt_count INTEGER NOT NULL, 
	CONSTRAINT pk_sign_in_code PRIMARY KEY (email)
);
INSERT INTO "sign_in_code" VALUES('new@example.org','7042d76220ab5db47cfcb26916ca49ad0a7eba78e6d06eca01b85ba031209161','2027-02-25 10:14:00.000000',0);
CREATE TABLE substitution (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	slot_id CHAR(32) NOT NULL, 
	date DATE NOT NULL, 
	teacher_member_id CHAR(32) NOT NULL, 
	CONSTRAINT pk_substitution PRIMARY KEY (id), 
	CONSTRAINT fk_substitution_school_id_slot_id FOREIGN KEY(school_id, slot_id) REFERENCES timetable_slot (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_substitution_school_id_teacher_member_id FOREIGN KEY(school_id, teacher_member_id) REFERENCES member (school_id, id), 
	CONSTRAINT fk_substitution_school_id FOREIGN KEY(school_id) REFERENCES school (id), 
	CONSTRAINT uq_substitution_school_id_date_slot_id UNIQUE (school_id, date, slot_id)
);
INSERT INTO "substitution" VALUES('353c631cdfd44f379200339d068739fa','922766581e2741c08a6a63ec24ede6a4','5affb22976314992b0ce583505c6af07','2027-03-01','57124242505141cc917f9acae01f5057');
CREATE TABLE term (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	name VARCHAR NOT NULL, 
	start_date DATE NOT NULL, 
	end_date DATE NOT NULL, 
	CONSTRAINT pk_term PRIMARY KEY (id), 
	CONSTRAINT fk_term_school_id FOREIGN KEY(school_id) REFERENCES school (id)
);
INSERT INTO "term" VALUES('ae97ba94d0ed482f8f6d05584ef8aa38','922766581e2741c08a6a63ec24ede6a4','Trimestre 1','2027-01-04','2027-03-27');
INSERT INTO "term" VALUES('18f135d25f554203b01850c5a38fd547','922766581e2741c08a6a63ec24ede6a4','Trimestre 2','2027-04-12','2027-06-30');
CREATE TABLE timetable_slot (
	id CHAR(32) NOT NULL, 
	school_id CHAR(32) NOT NULL, 
	class_id CHAR(32) NOT NULL, 
	teacher_member_id CHAR(32) NOT NULL, 
	subject VARCHAR NOT NULL, 
	weekday INTEGER NOT NULL, 
	start TIME NOT NULL, 
	"end" TIME NOT NULL, 
	room VARCHAR, 
	created_date DATE NOT NULL, 
	valid_from DATE, 
	valid_until DATE, 
	cancelled_date DATE, 
	CONSTRAINT pk_timetable_slot PRIMARY KEY (id), 
	CONSTRAINT fk_timetable_slot_school_id_class_id FOREIGN KEY(school_id, class_id) REFERENCES class_group (school_id, id) ON DELETE CASCADE, 
	CONSTRAINT fk_timetable_slot_school_id_teacher_member_id FOREIGN KEY(school_id, teacher_member_id) REFERENCES member (school_id, id), 
	CONSTRAINT fk_timetable_slot_school_id FOREIGN KEY(school_id) REFERENCES school (id), 
	CONSTRAINT uq_timetable_slot_school_id_id UNIQUE (school_id, id)
);
INSERT INTO "timetable_slot" VALUES('5affb22976314992b0ce583505c6af07','922766581e2741c08a6a63ec24ede6a4','7f15052434b945df9e7769b10f4205b4','ca02135e92b143f28ede0d7ac3baea9e','Mathématiques',1,'08:00:00.000000','09:00:00.000000','R4','2027-02-08',NULL,NULL,NULL);
INSERT INTO "timetable_slot" VALUES('7e62aa0a1df94d789c6539382b0537e6','922766581e2741c08a6a63ec24ede6a4','7f15052434b945df9e7769b10f4205b4','ca02135e92b143f28ede0d7ac3baea9e','Physique',2,'08:00:00.000000','09:00:00.000000','R4','2027-02-08',NULL,'2027-02-24',NULL);
INSERT INTO "timetable_slot" VALUES('49952399c4aa4ac1b7dc76fb0f17a300','922766581e2741c08a6a63ec24ede6a4','7f15052434b945df9e7769b10f4205b4','ca02135e92b143f28ede0d7ac3baea9e','SVT',4,'08:00:00.000000','09:00:00.000000','R4','2027-02-08',NULL,NULL,NULL);
CREATE TABLE user_account (
	id CHAR(32) NOT NULL, 
	email VARCHAR NOT NULL, 
	language VARCHAR(32), 
	push_token VARCHAR, 
	CONSTRAINT pk_user_account PRIMARY KEY (id), 
	CONSTRAINT uq_user_account_email UNIQUE (email), 
	CONSTRAINT uq_user_account_push_token UNIQUE (push_token)
);
INSERT INTO "user_account" VALUES('6513270e269e4d37b2a74de452e6b438','admin@example.org','en',NULL);
INSERT INTO "user_account" VALUES('36f675cc81e74ef5a8e25d940ed90475','teacher@example.org','en',NULL);
INSERT INTO "user_account" VALUES('90c192cfd3ac44af8f21ddb66cad4a26','official@example.org','en',NULL);
INSERT INTO "user_account" VALUES('0cb1e29c658c4a1495e60af593bd04cf','parent@example.org','fr','parent-device-token');
CREATE TABLE user_session (
	id CHAR(32) NOT NULL, 
	user_id CHAR(32) NOT NULL, 
	expires_at DATETIME NOT NULL, 
	CONSTRAINT pk_user_session PRIMARY KEY (id), 
	CONSTRAINT fk_user_session_user_id FOREIGN KEY(user_id) REFERENCES user_account (id) ON DELETE CASCADE
);
INSERT INTO "user_session" VALUES('d23f0824128b4f338c5c7fd0a6a3a450','6513270e269e4d37b2a74de452e6b438','2027-08-23 10:04:00.000000');
INSERT INTO "user_session" VALUES('6b0d549b6f03475a9600a35a099950d8','36f675cc81e74ef5a8e25d940ed90475','2027-08-24 10:04:00.000000');
INSERT INTO "user_session" VALUES('a170b33839264059b28c105d1fb17c23','90c192cfd3ac44af8f21ddb66cad4a26','2027-08-24 10:04:00.000000');
INSERT INTO "user_session" VALUES('8e81973e0bec47b0b898d190f9ebdacc','0cb1e29c658c4a1495e60af593bd04cf','2027-08-24 10:04:00.000000');
CREATE INDEX ix_member_school_id_role_phone ON member (school_id, role, phone);
CREATE INDEX ix_member_school_id_role_sort_key ON member (school_id, role, sort_key);
CREATE INDEX ix_school_closure_school_id_start_date ON school_closure (school_id, start_date);
CREATE INDEX ix_term_school_id_start_date ON term (school_id, start_date);
CREATE INDEX ix_user_session_user_id ON user_session (user_id);
CREATE INDEX ix_deletion_request_school_id_state ON deletion_request (school_id, state);
CREATE INDEX ix_invite_member_id ON invite (member_id);
CREATE INDEX ix_invite_school_id_expires_at ON invite (school_id, expires_at);
CREATE INDEX ix_pupil_class_id_sort_key ON pupil (class_id, sort_key);
CREATE INDEX ix_pupil_school_id_sort_key ON pupil (school_id, sort_key);
CREATE INDEX ix_timetable_slot_class_id_weekday ON timetable_slot (class_id, weekday);
CREATE INDEX ix_alert_resolved_by_school_id ON alert (resolved_by, school_id);
CREATE INDEX ix_alert_school_id_created_at ON alert (school_id, created_at);
CREATE INDEX ix_alert_school_id_pupil_id_state ON alert (school_id, pupil_id, state);
CREATE INDEX ix_alert_unresolved ON alert (school_id, created_at) WHERE state != 'resolved';
CREATE UNIQUE INDEX uq_alert_unresolved_kind ON alert (pupil_id, kind) WHERE state != 'resolved';
CREATE INDEX ix_enrollment_exit_reason_school_id ON enrollment (exit_reason, school_id);
CREATE INDEX ix_excuse_author_member_id_school_id ON excuse (author_member_id, school_id);
CREATE INDEX ix_excuse_pupil_id_school_id_end_date ON excuse (pupil_id, school_id, end_date);
CREATE INDEX ix_excuse_school_id_created_at ON excuse (school_id, created_at);
CREATE INDEX ix_excuse_school_id_state_created_at ON excuse (school_id, state, created_at);
CREATE INDEX ix_notification_pupil_id ON notification (pupil_id);
CREATE INDEX ix_notification_recipient_member_id_school_id ON notification (recipient_member_id, school_id);
CREATE INDEX ix_notification_state_next_attempt_at ON notification (state, next_attempt_at);
CREATE INDEX ix_parent_link_pupil_id ON parent_link (pupil_id);
CREATE INDEX ix_roll_submission_author_member_id_school_id ON roll_submission (author_member_id, school_id);
CREATE INDEX ix_roll_submission_decided_by_school_id ON roll_submission (decided_by, school_id);
CREATE INDEX ix_roll_submission_school_id_outcome_created_at ON roll_submission (school_id, outcome, created_at);
CREATE INDEX ix_roll_submission_slot_id_date ON roll_submission (slot_id, date);
CREATE INDEX ix_substitution_teacher_member_id ON substitution (teacher_member_id);
CREATE INDEX ix_alert_note_alert_id_school_id_created_at ON alert_note (alert_id, school_id, created_at);
CREATE INDEX ix_alert_note_author_member_id_school_id ON alert_note (author_member_id, school_id);
CREATE INDEX ix_alert_note_school_id_created_at ON alert_note (school_id, created_at);
CREATE INDEX ix_alert_notification_notification_id ON alert_notification (notification_id);
CREATE INDEX ix_alert_pupil_id_kind_state_school_id ON alert (pupil_id, kind, state, school_id);
CREATE INDEX ix_enrollment_class_id_pupil_id_start_date_end_date_school_id ON enrollment (class_id, pupil_id, start_date, end_date, school_id);
CREATE INDEX ix_enrollment_pupil_id_start_date ON enrollment (pupil_id, start_date);
CREATE INDEX ix_excuse_pupil_id_end_date ON excuse (pupil_id, end_date);
CREATE INDEX ix_pupil_school_id_withdrawn ON pupil (school_id, withdrawn);
CREATE INDEX ix_timetable_slot_school_id_weekday_class_id_valid_until ON timetable_slot (school_id, weekday, class_id, valid_until);
CREATE INDEX ix_timetable_slot_teacher_member_id_school_id ON timetable_slot (teacher_member_id, school_id);
CREATE INDEX ix_alert_unresolved_pupil ON alert (school_id, pupil_id, state) WHERE state != 'resolved';
CREATE INDEX ix_recorded_class_class_id_school_id ON recorded_class (class_id, school_id);
CREATE INDEX ix_attendance_record_absence_pupil_id ON attendance_record (pupil_id, date, slot_id, status, excused, school_id) WHERE status != 'present';
CREATE INDEX ix_attendance_record_absence_class_id ON attendance_record (class_id, date, slot_id, status, excused, school_id) WHERE status != 'present';
CREATE INDEX ix_roll_change_class ON roll_change (class_id, submission_id, pupil_id, school_id);
COMMIT;
