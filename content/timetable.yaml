# The regular winter service, model-compiled and provisional. The format is in docs/timetable.md.

coverage:
  - operatorId: zsg
    from: 2027-01-03
    to: 2027-03-25
    serviceDays: [mon, tue, wed, thu, fri, sat, sun]
    isProvisional: true
  - operatorId: ferry
    from: 2027-01-03
    to: 2027-03-25
    serviceDays: [mon, tue, wed, thu, fri]
    isProvisional: true

calendars:
  daily:
    - { from: 2027-01-03, to: 2027-03-25, serviceDays: [mon, tue, wed, thu, fri, sat, sun] }
  mon-fri:
    - { from: 2027-01-03, to: 2027-03-25, serviceDays: [mon, tue, wed, thu, fri] }
  sat-sun:
    - { from: 2027-01-03, to: 2027-03-25, serviceDays: [sat, sun] }
  sat:
    - { from: 2027-01-03, to: 2027-03-25, serviceDays: [sat] }
  sun:
    - { from: 2027-01-03, to: 2027-03-25, serviceDays: [sun] }

routes:
  - line: '3730'
    calls: Zürich Bürkliplatz, Thalwil 31, Oberrieden 39, Horgen 49, Halbinsel Au 64, Wädenswil 77, Männedorf 88, Stäfa 99, Rapperswil SG 130
    starts:
      daily: 11:20
  - line: '3730'
    calls: Zürich Bürkliplatz, Küsnacht ZH 27, Erlenbach ZH 38, Herrliberg 49, Meilen 62, Halbinsel Au 72, Wädenswil 85, Richterswil 99, Rapperswil SG 130
    starts:
      daily: 13:20
  - line: '3730'
    calls: Rapperswil SG, Stäfa 29, Männedorf 41, Wädenswil 52, Halbinsel Au 65, Horgen 80, Oberrieden 90, Thalwil 100, Zürich Bürkliplatz 130
    starts:
      daily: 13:40
  - line: '3730'
    calls: Rapperswil SG, Richterswil 30, Wädenswil 47, Halbinsel Au 59, Meilen 68, Herrliberg 81, Erlenbach ZH 92, Küsnacht ZH 103, Zürich Bürkliplatz 130
    starts:
      daily: 15:40

  - line: '3731'
    calls: Zürich Bürkliplatz, Zürichhorn 13, Küsnacht ZH 28, Küsnacht ZH Heslibach 35, Erlenbach ZH 39, Thalwil 47, Rüschlikon 54, Kilchberg ZH 62, Zürich Bürkliplatz 85
    starts:
      daily: 11:00, 14:00
      sat-sun: 15:00, 16:00
  - line: '3731'
    calls: Zürich Bürkliplatz, Zürich Wollishofen 16, Kilchberg ZH 27, Rüschlikon 34, Thalwil 43, Erlenbach ZH 52, Küsnacht ZH 62, Zürich Bürkliplatz 85
    starts:
      daily: 12:30
      sat-sun: 11:30, 13:30
  - line: '3731'
    calls: Thalwil, Küsnacht ZH 10, Zürich Bürkliplatz 32
    starts:
      mon-fri: 09:08
  - line: '3731'
    calls: Küsnacht ZH, Erlenbach ZH 8, Thalwil 16
    starts:
      mon-fri: 16:28

  - line: '3732'
    calls: Thalwil, Küsnacht ZH 11, Erlenbach ZH 19, Thalwil 27
    starts:
      mon-fri: 06:47, 07:47, 16:47, 17:47, 18:47
  - line: '3732'
    calls: Thalwil, Erlenbach ZH 8, Küsnacht ZH 19, Thalwil 29
    starts:
      mon-fri: 07:17, 08:17
  - line: '3732'
    calls: Thalwil, Erlenbach ZH 8, Küsnacht ZH 17, Thalwil 27
    starts:
      mon-fri: 17:17, 18:17
  - line: '3732'
    calls: Thalwil, Küsnacht ZH 11, Thalwil 21
    starts:
      mon-fri: 08:47

  - line: '3733'
    calls: Wädenswil, Männedorf 11, Wädenswil 21
    starts:
      mon-fri: 08:04, 09:04, 11:04-14:04/60, 16:04-19:04/60
      sat: 08:04-11:04/60, 13:04, 14:04, 16:04-18:04/60
      sun: 09:04-11:04/60, 13:04, 14:04, 16:04-18:04/60
  - line: '3733'
    calls: Wädenswil, Stäfa 13, Wädenswil 26
    starts:
      mon-fri: 07:35, 08:31, 10:31-19:31/60
      sat: 07:35, 08:31-10:31/60, 12:31-18:31/60
      sun: 09:31, 10:31, 12:31-18:31/60
  - line: '3733'
    calls: Wädenswil, Männedorf 10, Stäfa 20, Wädenswil 33
    starts:
      mon-fri: 06:28
  - line: '3733'
    calls: Wädenswil, Stäfa 12, Männedorf 22, Wädenswil 32
    starts:
      mon-fri: 07:02

  # At peak times the ferry leaves at :00, :07, :15, :22 and so on: two series of 15 minutes.
  - line: '3735'
    calls: Horgen Autoquai, Meilen Autoquai 10
    starts:
      mon-fri: >-
        06:00-06:30/10,
        06:37-08:22/15, 06:45-08:30/15,
        08:40-15:30/10,
        15:37-18:52/15, 15:45-19:00/15,
        19:10-19:30/10, 19:45-20:45/15, 21:15, 21:45
  - line: '3735'
    calls: Meilen Autoquai, Horgen Autoquai 10
    starts:
      mon-fri: >-
        06:15, 06:25,
        06:37-08:37/15, 06:45-08:45/15,
        08:55-15:25/10,
        15:37-19:07/15, 15:45-19:15/15,
        19:45-21:00/15, 21:30, 22:00
