<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent">#9AA8FF</color>
  <color name="background">#0E1120</color>
</resources>
