<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent">#3B4FE0</color>
  <color name="background">#FFFFFF</color>
</resources>
